import type {CollectionName} from '@servitakt/domain';
import {QueryClient} from '@tanstack/react-query';
import type {Device, Unsubscribe} from '@app/device/device';
import type {Session} from '@app/firebase/authGateway';
import type {Backend} from '@app/firebase/createBackend';
import type {RecordGateway} from '@app/firebase/recordGateway';
import {AttachmentFiles} from './AttachmentFiles';
import {createConnectionStore} from './connection';
import {DraftStore} from './DraftStore';
import {LiveSources} from './LiveSources';
import {QueueSender} from './QueueSender';
import {RecordCache} from './RecordCache';
import {getKeyPrefix} from './storage';
import {WriteQueue} from './WriteQueue';

export function getAggregatesKey(
  collection: CollectionName,
): readonly unknown[] {
  return ['aggregates', collection];
}

/** One signed-in user's cache, listeners and write queue. */
export class SyncClient {
  // `RecordCache` evicts results itself, and the connection store decides when to fetch.
  readonly queryClient = new QueryClient({
    defaultOptions: {
      queries: {gcTime: Infinity, networkMode: 'always', retry: 2},
      mutations: {networkMode: 'always'},
    },
  });
  readonly connection = createConnectionStore();
  readonly records: RecordGateway;
  readonly cache: RecordCache;
  readonly sources: LiveSources;
  readonly queue: WriteQueue;
  readonly drafts: DraftStore;
  readonly files: AttachmentFiles;
  readonly sender: QueueSender;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    readonly session: Session,
    backend: Backend,
    private readonly device: Device,
  ) {
    this.records = backend.openRecords(session.tenantId);
    this.cache = new RecordCache(
      this.queryClient,
      getKeyPrefix('cache', session),
      source => this.sources.isWatched(source),
    );
    this.sources = new LiveSources(
      this.records,
      this.cache,
      ({collection, recordId}) => {
        if (!recordId)
          void this.queryClient.invalidateQueries(
            {queryKey: getAggregatesKey(collection)},
            {cancelRefetch: false},
          );
      },
    );
    this.queue = new WriteQueue(
      getKeyPrefix('queue', session),
      device.generateId,
    );
    this.drafts = new DraftStore(getKeyPrefix('drafts', session));
    this.files = new AttachmentFiles(
      device.files,
      session.userId,
      backend.callFunction,
      this.records,
    );
    this.sender = new QueueSender(
      this.queue,
      {
        callFunction: backend.callFunction,
        records: this.records,
        files: this.files,
      },
      this.connection,
      session.userId,
    );
  }

  async start(): Promise<void> {
    await Promise.all([
      this.cache.restore(),
      this.queue.restore(),
      this.drafts.restore(),
    ]);
    await this.removeUnusedFiles();
    this.subscriptions = [
      this.queue.store.subscribe(({entries}, previous) => {
        const deliveredEntries = previous.entries.filter(
          ({id, state}) =>
            state.status === 'acknowledged' &&
            !entries.some(entry => entry.id === id),
        );
        this.cache.applyChanges(
          deliveredEntries.flatMap(({changes}) => changes),
        );
      }),
      this.device.watchConnection(isDeviceConnected => {
        this.connection.setState({isDeviceConnected});
        void this.records.setNetworkEnabled(isDeviceConnected);
      }),
      this.records.watchReachability(this.session.userId, isServerReachable =>
        this.connection.setState({isServerReachable}),
      ),
    ];
    this.sender.start();
  }

  stop(): void {
    this.sender.stop();
    this.sources.stopAll();
    this.queryClient.clear();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  /** A failure costs only storage, so it does not stop the start. */
  private removeUnusedFiles(): Promise<void> {
    const writesJson = JSON.stringify(
      this.queue.entries.map(({write}) => write),
    );
    return this.files
      .removeUnusedFiles(
        id => writesJson.includes(id) || this.drafts.containsText(id),
      )
      .catch((error: unknown) =>
        console.warn('Unused attachments were not removed', error),
      );
  }
}
