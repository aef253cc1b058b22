import {getReceiptId} from '@servitakt/domain';
import type {Unsubscribe} from '@app/device/device';
import type {ConnectionStore} from './connection';
import {isQueued, type QueueEntry} from './queueEntry';
import {sendEntries, type Transport} from './sendEntries';
import type {WriteQueue} from './WriteQueue';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Sends queued writes in order, and removes each once the listeners show its result. */
export class QueueSender {
  private isRunning = false;
  private isSending = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private readonly subscriptions = new Set<Unsubscribe>();

  constructor(
    private readonly queue: WriteQueue,
    private readonly transport: Transport,
    private readonly connection: ConnectionStore,
    private readonly userId: string,
  ) {}

  start(): void {
    this.isRunning = true;
    this.subscriptions.add(this.queue.store.subscribe(() => this.sendNow()));
    this.subscriptions.add(this.connection.subscribe(() => this.sendNow()));
    this.removeAfterDelivery(
      this.queue.entries.filter(({state}) => state.status === 'acknowledged'),
    );
    this.sendNow();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.subscriptions.clear();
  }

  sendNow(): void {
    const entries = this.queue.entries.filter(isQueued);
    if (
      !this.isRunning ||
      this.isSending ||
      entries.length === 0 ||
      !this.connection.getState().isDeviceConnected
    )
      return;

    clearTimeout(this.retryTimer);
    this.isSending = true;
    void this.sendBatch(entries)
      .catch(() => false)
      .then(hasProgressed => {
        this.isSending = false;
        if (hasProgressed) {
          this.retryDelayMs = MIN_RETRY_DELAY_MS;
          this.sendNow();
        } else {
          this.scheduleRetry();
        }
      });
  }

  private scheduleRetry(): void {
    if (!this.isRunning) return;
    this.retryTimer = setTimeout(() => this.sendNow(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  /** Returns whether the server answered at least one entry. */
  private async sendBatch(entries: QueueEntry[]): Promise<boolean> {
    const stateById = await sendEntries(this.transport, entries);
    if (!this.isRunning) return false;
    const stored = this.queue.setStates(stateById);
    this.removeAfterDelivery(
      entries.filter(({id}) => stateById.get(id)?.status === 'acknowledged'),
    );
    await stored;
    return stateById.size > 0;
  }

  /**
   * Firestore advances all listeners of a client together. Once it delivers the
   * last command's receipt, every open list contains the effects of `entries`.
   */
  private removeAfterDelivery(entries: QueueEntry[]): void {
    if (entries.length === 0) return;
    const removeEntries = (): void => void this.queue.remove(entries);
    const lastCommand = entries
      .filter(({write}) => write.kind === 'command')
      .at(-1);
    if (!lastCommand) {
      removeEntries();
      return;
    }
    const finish = (): void => {
      unsubscribe();
      this.subscriptions.delete(unsubscribe);
      removeEntries();
    };
    const unsubscribe = this.transport.records.watchRecord(
      'commandReceipts',
      getReceiptId(this.userId, lastCommand.id),
      {
        onRows: finish,
        onError: finish,
      },
    );
    this.subscriptions.add(unsubscribe);
  }
}
