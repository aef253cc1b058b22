import type {CommandType, PayloadOf} from '@servitakt/domain';
import {showToast} from '@app/components/toast-host/showToast';
import {useOnlineCommand} from '@app/sync';

type RunConfirmedCommand = <Type extends CommandType>(
  type: Type,
  payload: PayloadOf<Type>,
  successMessage: string,
) => Promise<boolean>;

/** Like `useOnlineCommand`, and shows `successMessage` once the server has accepted the command. */
export function useConfirmedCommand(): RunConfirmedCommand {
  const runCommand = useOnlineCommand();
  return async (type, payload, successMessage) => {
    const isAccepted = await runCommand(type, payload);
    if (isAccepted) showToast('success', successMessage);
    return isAccepted;
  };
}
