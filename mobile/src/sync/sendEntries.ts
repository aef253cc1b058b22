import {
  MAX_BATCH_SIZE,
  type Command,
  type CommandResult,
} from '@servitakt/domain';
import type {CallFunction} from '@app/firebase/callables';
import type {RecordGateway} from '@app/firebase/recordGateway';
import {getErrorKind} from '@app/firebase/requestError';
import type {AttachmentFiles} from './AttachmentFiles';
import type {EntryState, QueueEntry} from './queueEntry';

export interface Transport {
  callFunction: CallFunction;
  records: Pick<RecordGateway, 'writeOwnRecord' | 'watchRecord'>;
  files: Pick<AttachmentFiles, 'uploadFile'>;
}

function getStateAfter(result: CommandResult): EntryState {
  if (!result.isAccepted) return {status: 'rejected', failure: result.failure};
  return result.conflicts.length > 0
    ? {status: 'conflicted', conflicts: result.conflicts}
    : {status: 'acknowledged'};
}

/** Returns the commands at the start of `entries`, at most one batch. A command with files starts a new batch. */
function takeCommands(entries: readonly QueueEntry[]): Command[] {
  const commands: Command[] = [];
  for (const {id, schemaVersion, createdAt, write} of entries.slice(
    0,
    MAX_BATCH_SIZE,
  )) {
    if (write.kind !== 'command') break;
    if (write.files?.length && commands.length > 0) break;
    commands.push({
      id,
      schemaVersion,
      createdAt,
      type: write.type,
      payload: write.payload,
    });
  }
  return commands;
}

/**
 * Sends the first of `entries` in one request and returns the new state of
 * those that the server answered. A thrown error means that all stay queued.
 */
export async function sendEntries(
  {callFunction, records, files}: Transport,
  entries: readonly QueueEntry[],
): Promise<Map<string, EntryState>> {
  const [first] = entries;
  if (!first) return new Map();
  if (first.write.kind === 'ownRecord') {
    try {
      await records.writeOwnRecord(
        first.write.collection,
        first.write.recordId,
        first.write.fields,
      );
      return new Map([[first.id, {status: 'acknowledged'}]]);
    } catch (error) {
      if (getErrorKind(error) !== 'permissionDenied') throw error;
      return new Map([
        [first.id, {status: 'rejected', failure: {kind: 'permissionDenied'}}],
      ]);
    }
  }
  for (const file of first.write.files ?? []) {
    const failure = await files.uploadFile(file);
    if (failure) return new Map([[first.id, {status: 'rejected', failure}]]);
  }
  const {results} = await callFunction('executeCommands', {
    commands: takeCommands(entries),
  });
  return new Map(
    results.map(result => [result.commandId, getStateAfter(result)]),
  );
}
