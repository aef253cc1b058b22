import type {CodeFailure} from '@servitakt/domain';
import type {TFunction} from 'i18next';
import {getErrorKind} from '@app/firebase/requestError';

export class CodeError extends Error {
  constructor(readonly failure: CodeFailure) {
    super(`The code step failed with kind=${failure.kind}`);
  }
}

export function describeAuthError(t: TFunction, error: unknown): string {
  if (!(error instanceof CodeError)) return t(`errors.${getErrorKind(error)}`);
  const {failure} = error;
  switch (failure.kind) {
    case 'codeIncorrect':
      return t('auth.codeIncorrect', {count: failure.remainingAttempts});
    case 'codeLocked':
      return t('auth.codeLocked', {
        count: Math.ceil(failure.retryAfterSeconds / 60),
      });
    case 'accountDeactivated':
      return t('errors.accountDeactivated');
    default:
      return t(`auth.${failure.kind}`);
  }
}
