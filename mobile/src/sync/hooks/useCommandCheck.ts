import {
  commandDefinitions,
  FailureError,
  findAuthorizationFailure,
  getEntitlement,
  parseCommandPayload,
  type CommandType,
  type Failure,
  type PayloadOf,
} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {showToast} from '@app/components/toast-host/showToast';
import {describeFailure} from '@app/i18n/describeFailure';
import {useAccount} from '@app/providers/AccountContext';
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
  const {user, tenant} = useAccount();
  return {
    checkCommand: (type, payload) => {
      const failure = findAuthorizationFailure(
        commandDefinitions[type],
        user.role,
        getEntitlement(tenant, Date.now()),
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
