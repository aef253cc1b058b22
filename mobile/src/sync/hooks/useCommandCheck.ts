import {
  commandDefinitions,
  FailureError,
  findAuthorizationFailure,
  parseCommandPayload,
  type CommandType,
  type Failure,
  type PayloadOf,
} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {showToast} from '@app/components/toast-host/showToast';
import {describeFailure} from '@app/i18n/describeFailure';
import {
  getAccountEntitlement,
  useAnyAccount,
} from '@app/providers/AccountContext';
import {showPlanPrompt} from '@app/store/planPrompt.store';

interface CommandCheck {
  /** Applies the server's role, plan and schema checks. Returns the parsed payload or throws `FailureError`. */
  checkCommand: <Type extends CommandType>(
    type: Type,
    payload: PayloadOf<Type>,
  ) => PayloadOf<Type>;
  reportFailure: (failure: Failure) => void;
}

export function useCommandCheck(): CommandCheck {
  const {t} = useTranslation();
  const account = useAnyAccount();
  return {
    checkCommand: (type, payload) => {
      const failure = findAuthorizationFailure(
        commandDefinitions[type],
        account.user.role,
        getAccountEntitlement(account, Date.now()),
      );
      if (failure) throw new FailureError(failure);
      return parseCommandPayload(type, payload);
    },
    reportFailure: failure => {
      if (failure.kind === 'readOnly' || failure.kind === 'planRequired')
        showPlanPrompt(failure);
      else showToast('error', describeFailure(t, failure));
    },
  };
}
