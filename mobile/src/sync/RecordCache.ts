import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  SCHEMA_VERSION,
  type CollectionName,
  type RecordMetadata,
} from '@servitakt/domain';
import {replaceEqualDeep, type QueryClient} from '@tanstack/react-query';
import type {PendingChange} from './pendingChange';
import {applyPendingChanges} from './resolveRows';
import {
  getCollectionKey,
  getSourceHash,
  getSourceKey,
  type Source,
  type SourceResult,
} from './source';
import {readItems, removeItems} from './storage';

// Android's AsyncStorage holds 6 MB in all and cannot read a value above 2 MB.
// These limits leave at least half of it to the write queue.
const MAX_TOTAL_LENGTH = 2_500_000;
const MAX_ITEM_LENGTH = 500_000;
const MAX_ITEM_COUNT = 300;

interface StoredItem extends Omit<SourceResult, 'status'> {
  schemaVersion: number;
  source: Source;
}

/** Halves the rows until the item fits `MAX_ITEM_LENGTH`. */
function serializeItem(item: StoredItem): string {
  const json = JSON.stringify(item);
  if (json.length <= MAX_ITEM_LENGTH) return json;
  return serializeItem({
    ...item,
    rows: item.rows.slice(0, Math.floor(item.rows.length / 2)),
    hasMore: true,
  });
}

/** Server results in TanStack Query, mirrored to AsyncStorage with one key per source. */
export class RecordCache {
  /** In order of receipt, oldest first. */
  private readonly items = new Map<string, {source: Source; length: number}>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly keyPrefix: string,
    private readonly isWatched: (source: Source) => boolean,
  ) {}

  async restore(): Promise<void> {
    const items = (await readItems(this.keyPrefix))
      .map(({key, json}) => ({
        key,
        length: json.length,
        ...(JSON.parse(json) as StoredItem),
      }))
      .sort((left, right) => left.receivedAt - right.receivedAt);
    for (const {
      key,
      length,
      schemaVersion,
      source,
      rows,
      hasMore,
      receivedAt,
    } of items) {
      if (schemaVersion === SCHEMA_VERSION) {
        this.items.set(key, {source, length});
        this.setResult(source, {rows, hasMore, receivedAt, status: 'stored'});
      } else {
        // The server has the same data, so a cache of another format is refetched, not migrated.
        await AsyncStorage.removeItem(key);
      }
    }
  }

  getResult(source: Source): SourceResult | undefined {
    return this.queryClient.getQueryData(getSourceKey(source));
  }

  listResults(collection: CollectionName): SourceResult[] {
    return this.queryClient
      .getQueriesData<SourceResult>({queryKey: getCollectionKey(collection)})
      .flatMap(([, result]) => result ?? []);
  }

  saveRows(source: Source, rows: RecordMetadata[], hasMore: boolean): void {
    this.storeResult(source, {
      rows,
      hasMore,
      receivedAt: Date.now(),
      status: 'live',
    });
    if (rows.length === 0) this.forgetRecord(source);
  }

  /** Writes confirmed changes into the results that no listener updates. */
  applyChanges(changes: readonly PendingChange[]): void {
    for (const collection of new Set(
      changes.map(change => change.collection),
    )) {
      const collectionChanges = changes.filter(
        change => change.collection === collection,
      );
      this.rewriteStoredRows(collection, (source, rows) =>
        applyPendingChanges(source, rows, collectionChanges),
      );
    }
  }

  /** Keeps the rows of a source whose listener has ended or failed. */
  setStatus(source: Source, status: 'stored' | 'failed'): void {
    const result = this.getResult(source);
    if (result?.status === 'forbidden' || (!result && status === 'stored'))
      return;
    this.setResult(source, {
      rows: [],
      hasMore: false,
      receivedAt: 0,
      ...result,
      status,
    });
  }

  /** Drops the rows of a source that the user may no longer read. */
  forbidSource(source: Source): void {
    this.removeItem(this.keyPrefix + getSourceHash(source));
    this.forgetRecord(source);
    this.setResult(source, {
      rows: [],
      hasMore: false,
      receivedAt: Date.now(),
      status: 'forbidden',
    });
  }

  clear(): Promise<void> {
    this.items.clear();
    return removeItems(this.keyPrefix);
  }

  /** Keeps a deleted or forbidden record from reappearing out of older results. */
  private forgetRecord({collection, recordId}: Source): void {
    if (recordId)
      this.rewriteStoredRows(collection, (_source, rows) =>
        rows.filter(({id}) => id !== recordId),
      );
  }

  private rewriteStoredRows(
    collection: CollectionName,
    rewriteRows: (source: Source, rows: RecordMetadata[]) => RecordMetadata[],
  ): void {
    for (const {source} of [...this.items.values()]) {
      const result =
        source.collection === collection ? this.getResult(source) : undefined;
      if (!result || result.status === 'live') continue;
      const rows = rewriteRows(source, result.rows);
      if (replaceEqualDeep(result.rows, rows) !== result.rows)
        this.storeResult(source, {...result, rows});
    }
  }

  private storeResult(source: Source, result: SourceResult): void {
    this.setResult(source, result);
    const {rows, hasMore, receivedAt} = result;
    const key = this.keyPrefix + getSourceHash(source);
    const json = serializeItem({
      schemaVersion: SCHEMA_VERSION,
      source,
      rows,
      hasMore,
      receivedAt,
    });
    this.items.delete(key);
    this.items.set(key, {source, length: json.length});
    this.evictItems();
    AsyncStorage.setItem(key, json).catch(reportStorageError);
  }

  private setResult(source: Source, result: SourceResult): void {
    this.queryClient.setQueryData(getSourceKey(source), result);
  }

  private removeItem(key: string): void {
    this.items.delete(key);
    AsyncStorage.removeItem(key).catch(reportStorageError);
  }

  /** Removes unwatched sources before watched ones, oldest first. */
  private evictItems(): void {
    let totalLength = [...this.items.values()].reduce(
      (sum, {length}) => sum + length,
      0,
    );
    const isWithinLimits = (): boolean =>
      totalLength <= MAX_TOTAL_LENGTH && this.items.size <= MAX_ITEM_COUNT;
    if (isWithinLimits()) return;

    const candidates = [...this.items].map(([key, item]) => ({
      key,
      ...item,
      isWatched: this.isWatched(item.source),
    }));
    for (const {key, source, length, isWatched} of [
      ...candidates.filter(candidate => !candidate.isWatched),
      ...candidates.filter(candidate => candidate.isWatched),
    ]) {
      if (isWithinLimits()) return;
      totalLength -= length;
      this.removeItem(key);
      if (!isWatched)
        this.queryClient.removeQueries({
          queryKey: getSourceKey(source),
          exact: true,
        });
    }
  }
}

/** A failed cache write costs only offline availability, so it does not interrupt the user. */
function reportStorageError(error: unknown): void {
  console.warn('AsyncStorage rejected a cache write', error);
}
