import type {TFunction} from 'i18next';
import {describeFailure} from '@app/i18n/describeFailure';
import type {QueueEntry} from '@app/sync/queueEntry';

export function describeWrite(t: TFunction, {write}: QueueEntry): string {
  return write.kind === 'command'
    ? t(`records.commands.${write.type}`)
    : t('sync.personalChange');
}

export function describeProblem(t: TFunction, {state}: QueueEntry): string {
  return state.status === 'rejected'
    ? describeFailure(t, state.failure)
    : t('sync.conflictNote');
}

/** Returns the values that the user entered: the changes of an update, or the whole payload. */
export function getEnteredValues({write}: QueueEntry): object {
  if (write.kind === 'ownRecord') return write.fields;
  return 'changes' in write.payload
    ? (write.payload.changes as object)
    : write.payload;
}
