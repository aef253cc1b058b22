import {
  FailureError,
  type AttachmentInfo,
  type CollectionName,
  type CommandType,
  type PayloadOf,
  type RecordMetadata,
  type RecordOf,
} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {showToast} from '@app/components/toast-host/showToast';
import type {PendingChange} from '../pendingChange';
import type {NewEntry} from '../queueEntry';
import {useSyncClient} from '../SyncContext';
import {useCommandCheck} from './useCommandCheck';

export interface Prediction {
  /** Names the record on the Sync screen. */
  label: string;
  /** Returns the expected effects. It throws `FailureError` if a domain rule forbids the command. */
  predict: () => PendingChange[];
  /** The picked files that the payload refers to. */
  files?: AttachmentInfo[];
}

/** Each function resolves to whether the write was queued. If not, the user has been told why. */
interface Submitter {
  submitCommand: <Type extends CommandType>(
    type: Type,
    payload: PayloadOf<Type>,
    prediction: Prediction,
  ) => Promise<boolean>;
  /** Writes a personal document directly, without a command: `changedFields`, or else all of `record`. */
  submitOwnRecord: <Name extends CollectionName>(
    collection: Name,
    record: RecordOf<Name> & RecordMetadata,
    label: string,
    changedFields?: Partial<RecordOf<Name>>,
  ) => Promise<boolean>;
}

/** The one path of every write that works offline: check, queue, show, send. */
export function useSubmit(): Submitter {
  const {t} = useTranslation();
  const {queue} = useSyncClient();
  const {checkCommand, reportFailure} = useCommandCheck();

  async function appendEntry(buildEntry: () => NewEntry): Promise<boolean> {
    try {
      await queue.append(buildEntry());
      return true;
    } catch (error) {
      if (error instanceof FailureError) reportFailure(error.failure);
      else showToast('error', t('sync.storageFailed'));
      return false;
    }
  }

  return {
    submitCommand: (type, payload, {label, predict, files}) =>
      appendEntry(() => ({
        label,
        write: {
          kind: 'command',
          type,
          payload: checkCommand(type, payload),
          files,
        },
        changes: predict(),
      })),
    submitOwnRecord: (collection, record, label, changedFields = record) =>
      appendEntry(() => ({
        label,
        write: {
          kind: 'ownRecord',
          collection,
          recordId: record.id,
          fields: changedFields,
        },
        changes: [
          {collection, record: {...record, ...changedFields}, changedFields},
        ],
      })),
  };
}
