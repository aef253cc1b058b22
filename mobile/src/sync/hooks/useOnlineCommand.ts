import {
  FailureError,
  SCHEMA_VERSION,
  type CommandType,
  type PayloadOf,
} from '@servitakt/domain';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@app/components/toast-host/showToast';
import {getErrorKind} from '@app/firebase/requestError';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useCommandCheck} from './useCommandCheck';
import {useIsOnline} from './useQueueState';

/** Resolves to whether the server accepted the command. If not, the user has been told why. */
type RunOnlineCommand = <Type extends CommandType>(
  type: Type,
  payload: PayloadOf<Type>,
) => Promise<boolean>;

/** For administration and for payloads with secrets, which must not wait in the queue. */
export function useOnlineCommand(): RunOnlineCommand {
  const {t} = useTranslation();
  const {backend, device} = useDependencies();
  const {checkCommand, reportFailure} = useCommandCheck();
  const isOnline = useIsOnline();
  // A timeout does not cancel the call, so repeating the same input reuses its command id.
  const unanswered = useRef<{inputJson: string; id: string} | null>(null);

  return async (type, payload) => {
    if (!isOnline) {
      showToast('error', t('sync.onlineOnly'));
      return false;
    }
    const inputJson = JSON.stringify([type, payload]);
    const id =
      unanswered.current?.inputJson === inputJson
        ? unanswered.current.id
        : device.generateId();
    unanswered.current = {inputJson, id};
    try {
      const command = {
        id,
        type,
        schemaVersion: SCHEMA_VERSION,
        createdAt: Date.now(),
        payload: checkCommand(type, payload),
      };
      const [result] = (
        await backend.callFunction('executeCommands', {commands: [command]})
      ).results;
      if (!result) throw new Error(`Command type=${type} failed transiently`);
      unanswered.current = null;
      if (!result.isAccepted) throw new FailureError(result.failure);
      if (result.conflicts.length > 0)
        showToast('error', t('sync.conflictNote'));
      return true;
    } catch (error) {
      if (error instanceof FailureError) reportFailure(error.failure);
      else showToast('error', t(`errors.${getErrorKind(error)}`));
      return false;
    }
  };
}
