import {
  SCHEMA_VERSION,
  type AttachmentInfo,
  type CollectionName,
  type CommandType,
  type Failure,
  type FieldConflict,
  type FieldUpdate,
} from '@servitakt/domain';
import type {PendingChange} from './pendingChange';

export type Write =
  | {
      kind: 'command';
      type: CommandType;
      payload: object;
      /** Uploaded from the device before the command is sent. */
      files?: AttachmentInfo[];
    }
  | {
      kind: 'ownRecord';
      collection: CollectionName;
      recordId: string;
      fields: object;
    };

export type EntryState =
  | {status: 'queued'}
  /** The server has applied it, and the listeners have yet to deliver the result. */
  | {status: 'acknowledged'}
  | {status: 'rejected'; failure: Failure}
  | {status: 'conflicted'; conflicts: FieldConflict[]};

export interface QueueEntry {
  schemaVersion: number;
  /** The command id, which makes a replay idempotent. */
  id: string;
  sequence: number;
  createdAt: number;
  /** Names the record on the Sync screen, in the user's words. */
  label: string;
  write: Write;
  changes: PendingChange[];
  state: EntryState;
}

export type NewEntry = Pick<QueueEntry, 'label' | 'write' | 'changes'>;

/** Throws on an unknown version, which leaves the stored entry untouched. */
export function parseQueueEntry(json: string): QueueEntry {
  const entry = JSON.parse(json) as QueueEntry;
  if (entry.schemaVersion !== SCHEMA_VERSION) {
    throw new Error(
      `Queue entry id=${entry.id} has schemaVersion=${entry.schemaVersion}, expected ${SCHEMA_VERSION}`,
    );
  }
  return entry;
}

export function isQueued({state}: QueueEntry): boolean {
  return state.status === 'queued';
}

export function isPending({state}: QueueEntry): boolean {
  return state.status === 'queued' || state.status === 'acknowledged';
}

export function createsRecord(
  {changes}: QueueEntry,
  recordId: string | undefined,
): boolean {
  return changes.some(
    ({record, changedFields}) =>
      changedFields === null && record.id === recordId,
  );
}

/** Whether the user must retry or dismiss the entry. */
export function isProblem(entry: QueueEntry): boolean {
  return !isPending(entry);
}

/** Returns the write to send again. After a conflict it starts from the server's values, so it overwrites them. */
export function getRetryWrite({write, state}: QueueEntry): Write {
  if (write.kind !== 'command' || state.status !== 'conflicted') return write;
  const update = write.payload as FieldUpdate<object>;
  const serverValues = Object.fromEntries(
    state.conflicts.map(({field, serverValue}) => [field, serverValue]),
  );
  return {
    ...write,
    payload: {...update, baseValues: {...update.baseValues, ...serverValues}},
  };
}

function dependsOn(entry: QueueEntry, earlier: QueueEntry): boolean {
  const json = JSON.stringify(entry.write);
  return (
    earlier.state.status === 'rejected' &&
    earlier.changes.some(
      ({record, changedFields}) =>
        changedFields === null && json.includes(`"${record.id}"`),
    )
  );
}

export type ProblemGroup = [cause: QueueEntry, ...dependents: QueueEntry[]];

/** Groups each problem with the later ones that refer to a record it failed to create. */
export function groupProblems(entries: readonly QueueEntry[]): ProblemGroup[] {
  const groups: ProblemGroup[] = [];
  for (const entry of entries.filter(isProblem)) {
    const group = groups.find(members =>
      members.some(member => dependsOn(entry, member)),
    );
    if (group) group.push(entry);
    else groups.push([entry]);
  }
  return groups;
}
