import type {Unsubscribe} from '@app/device/device';
import type {RecordGateway} from '@app/firebase/recordGateway';
import {PagedListener} from './PagedListener';
import type {RecordCache} from './RecordCache';
import {getSourceHash, type Source} from './source';

/** Going back to a screen within this time reads nothing again. */
const IDLE_TIMEOUT_MS = 20_000;

interface Subscription {
  listener: PagedListener;
  subscriberCount: number;
  idleTimer?: ReturnType<typeof setTimeout>;
}

/** Runs one listener per source, however many components use it. */
export class LiveSources {
  private readonly subscriptions = new Map<string, Subscription>();

  constructor(
    private readonly gateway: RecordGateway,
    private readonly cache: RecordCache,
    private readonly onSnapshot: (source: Source) => void,
  ) {}

  subscribe(source: Source): Unsubscribe {
    const hash = getSourceHash(source);
    // Access can return, for example when a department moves back.
    if (this.cache.getResult(source)?.status === 'forbidden')
      this.restart(source);
    const subscription = this.subscriptions.get(hash) ?? {
      listener: this.createListener(source),
      subscriberCount: 0,
    };
    this.subscriptions.set(hash, subscription);
    subscription.subscriberCount++;
    clearTimeout(subscription.idleTimer);

    return () => {
      subscription.subscriberCount--;
      if (
        subscription.subscriberCount > 0 ||
        this.subscriptions.get(hash) !== subscription
      )
        return;
      subscription.idleTimer = setTimeout(() => {
        subscription.listener.stop();
        this.subscriptions.delete(hash);
        this.cache.setStatus(source, 'stored');
      }, IDLE_TIMEOUT_MS);
    };
  }

  isWatched(source: Source): boolean {
    return this.subscriptions.has(getSourceHash(source));
  }

  loadNextPage(source: Source): void {
    this.subscriptions.get(getSourceHash(source))?.listener.loadNextPage();
  }

  /** Firestore ends a listener after an error, so a retry needs a new one. */
  restart(source: Source): void {
    const subscription = this.subscriptions.get(getSourceHash(source));
    if (!subscription) return;
    subscription.listener.stop();
    subscription.listener = this.createListener(source);
  }

  stopAll(): void {
    for (const {listener, idleTimer} of this.subscriptions.values()) {
      clearTimeout(idleTimer);
      listener.stop();
    }
    this.subscriptions.clear();
  }

  private createListener(source: Source): PagedListener {
    return new PagedListener(this.gateway, source, {
      onRows: (rows, hasMore) => {
        this.cache.saveRows(source, rows, hasMore);
        this.onSnapshot(source);
      },
      onError: kind => {
        if (kind === 'permissionDenied') this.cache.forbidSource(source);
        else this.cache.setStatus(source, 'failed');
      },
    });
  }
}
