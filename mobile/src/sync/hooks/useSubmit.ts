import {
  commandDefinitions,
  FailureError,
  findAuthorizationFailure,
  getEntitlement,
  parseCommandPayload,
  type CollectionName,
  type CommandType,
  type PayloadOf,
  type RecordMetadata,
  type RecordOf,
} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {showToast} from '@app/components/toast-host/showToast';
import {describeFailure} from '@app/i18n/describeFailure';
import {useAccount} from '@app/providers/AccountContext';
import type {PendingChange} from '../pendingChange';
import type {NewEntry} from '../queueEntry';
import {useSyncClient} from '../SyncContext';

interface Prediction {
  /** Names the record on the Sync screen. */
  label: string;
  /** Returns the expected effects. It throws `FailureError` if a domain rule forbids the command. */
  predict: () => PendingChange[];
}

/** Each function resolves to whether the write was queued. If not, the user has been told why. */
interface Submitter {
  submitCommand: <Type extends CommandType>(
    type: Type,
    payload: PayloadOf<Type>,
    prediction: Prediction,
  ) => Promise<boolean>;
  /** Writes a personal document directly, without a command. */
  submitOwnRecord: <Name extends CollectionName>(
    collection: Name,
    record: RecordOf<Name> & RecordMetadata,
    label: string,
  ) => Promise<boolean>;
}

/** The one path of every write that works offline: check, queue, show, send. */
export function useSubmit(): Submitter {
  const {t} = useTranslation();
  const {queue} = useSyncClient();
  const {user, tenant} = useAccount();

  async function appendEntry(buildEntry: () => NewEntry): Promise<boolean> {
    try {
      await queue.append(buildEntry());
      return true;
    } catch (error) {
      showToast(
        'error',
        error instanceof FailureError
          ? describeFailure(t, error.failure)
          : t('sync.storageFailed'),
      );
      return false;
    }
  }

  return {
    submitCommand: (type, payload, {label, predict}) =>
      appendEntry(() => {
        const failure = findAuthorizationFailure(
          commandDefinitions[type],
          user.role,
          getEntitlement(tenant, Date.now()),
        );
        if (failure) throw new FailureError(failure);
        return {
          label,
          write: {
            kind: 'command',
            type,
            payload: parseCommandPayload(type, payload),
          },
          changes: predict(),
        };
      }),
    submitOwnRecord: (collection, record, label) =>
      appendEntry(() => ({
        label,
        write: {
          kind: 'ownRecord',
          collection,
          recordId: record.id,
          fields: record,
        },
        changes: [{collection, record, changedFields: record}],
      })),
  };
}
