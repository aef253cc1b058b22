import type {RecordMetadata} from '@servitakt/domain';
import type {Unsubscribe} from '@app/device/device';
import type {PageBounds, RecordGateway} from '@app/firebase/recordGateway';
import type {RequestErrorKind} from '@app/firebase/requestError';
import type {Source} from './source';

interface Page {
  bounds: PageBounds;
  /** Null until the first snapshot. */
  rows: RecordMetadata[] | null;
  unsubscribe?: Unsubscribe;
}

interface Callbacks {
  onRows: (rows: RecordMetadata[], hasMore: boolean) => void;
  onError: (kind: RequestErrorKind) => void;
}

/**
 * Keeps the loaded pages of one source live. Only the last page has a limit;
 * earlier pages end at a fixed cursor, so an insert pushes no row into a gap.
 */
export class PagedListener {
  private readonly pages: Page[] = [];

  constructor(
    private readonly gateway: Pick<RecordGateway, 'watchPage' | 'watchRecord'>,
    private readonly source: Source,
    private readonly callbacks: Callbacks,
  ) {
    this.openPage({});
  }

  loadNextPage(): void {
    const lastPage = this.pages.at(-1);
    const lastRow = lastPage?.rows?.at(-1);
    if (!lastPage || !lastRow || !this.hasMore()) return;

    const unsubscribeLimited = lastPage.unsubscribe;
    lastPage.bounds = {...lastPage.bounds, through: lastRow};
    this.watchPage(lastPage);
    unsubscribeLimited?.();
    this.openPage({after: lastRow});
  }

  stop(): void {
    for (const page of this.pages) page.unsubscribe?.();
  }

  private hasMore(): boolean {
    const rows = this.pages.at(-1)?.rows;
    return (
      !this.source.recordId && (!rows || rows.length === this.source.pageSize)
    );
  }

  private openPage(bounds: PageBounds): void {
    const page = {bounds, rows: null};
    this.pages.push(page);
    this.watchPage(page);
  }

  private watchPage(page: Page): void {
    const {collection, recordId} = this.source;
    const listener = {
      onRows: (rows: RecordMetadata[]) => {
        page.rows = rows;
        this.reportRows();
      },
      onError: this.callbacks.onError,
    };
    page.unsubscribe = recordId
      ? this.gateway.watchRecord(collection, recordId, listener)
      : this.gateway.watchPage(this.source, page.bounds, listener);
  }

  private reportRows(): void {
    // A row that moves between pages is in both until each listener has reported.
    const rowsById = new Map(
      this.pages.flatMap(page => page.rows ?? []).map(row => [row.id, row]),
    );
    this.callbacks.onRows([...rowsById.values()], this.hasMore());
  }
}
