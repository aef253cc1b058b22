import AsyncStorage from '@react-native-async-storage/async-storage';
import {SCHEMA_VERSION} from '@servitakt/domain';
import {createStore} from 'zustand/vanilla';
import {
  getRetryWrite,
  parseQueueEntry,
  type EntryState,
  type NewEntry,
  type QueueEntry,
} from './queueEntry';
import {readItems, removeItems} from './storage';

/** The user's unconfirmed writes, in order, with one AsyncStorage key per entry. */
export class WriteQueue {
  readonly store = createStore<{entries: readonly QueueEntry[]}>(() => ({
    entries: [],
  }));
  private lastSequence = 0;

  constructor(
    private readonly keyPrefix: string,
    private readonly generateId: () => string,
  ) {}

  get entries(): readonly QueueEntry[] {
    return this.store.getState().entries;
  }

  async restore(): Promise<void> {
    const entries = (await readItems(this.keyPrefix)).map(({json}) =>
      parseQueueEntry(json),
    );
    this.setEntries(entries);
    this.lastSequence = this.entries.at(-1)?.sequence ?? 0;
  }

  /** Rejects, and queues nothing, if the entry cannot be stored. */
  async append({label, write, changes}: NewEntry): Promise<void> {
    const entry: QueueEntry = {
      schemaVersion: SCHEMA_VERSION,
      id: this.generateId(),
      sequence: ++this.lastSequence,
      createdAt: Date.now(),
      label,
      write,
      changes,
      state: {status: 'queued'},
    };
    await AsyncStorage.setItem(this.getKey(entry), JSON.stringify(entry));
    this.setEntries([...this.entries, entry]);
  }

  async setStates(stateById: ReadonlyMap<string, EntryState>): Promise<void> {
    const entries = this.entries.map(entry => {
      const state = stateById.get(entry.id);
      return state ? {...entry, state} : entry;
    });
    const changedEntries = entries.filter(({id}) => stateById.has(id));
    if (changedEntries.length === 0) return;
    this.setEntries(entries);
    await AsyncStorage.multiSet(
      changedEntries.map(entry => [this.getKey(entry), JSON.stringify(entry)]),
    );
  }

  async remove(removedEntries: readonly QueueEntry[]): Promise<void> {
    const removedIds = new Set(removedEntries.map(({id}) => id));
    this.setEntries(this.entries.filter(({id}) => !removedIds.has(id)));
    await AsyncStorage.multiRemove(
      removedEntries.map(entry => this.getKey(entry)),
    );
  }

  /** Queues rejected or conflicted entries again, as new commands. */
  async retry(problems: readonly QueueEntry[]): Promise<void> {
    for (const entry of problems) {
      await this.append({...entry, write: getRetryWrite(entry)});
      await this.remove([entry]);
    }
  }

  clear(): Promise<void> {
    this.setEntries([]);
    return removeItems(this.keyPrefix);
  }

  private getKey({id}: QueueEntry): string {
    return this.keyPrefix + id;
  }

  private setEntries(entries: QueueEntry[]): void {
    this.store.setState({
      entries: entries.sort((left, right) => left.sequence - right.sequence),
    });
  }
}
