import type {Credentials, Registration} from '@servitakt/domain';
import {getErrorKind, limitDuration} from '@app/firebase/requestError';
import {useLanguage} from '@app/i18n/useFormat';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useSessionStore} from '@app/store/session.store';
import {CodeError} from '../describeAuthError';
import type {SentCode} from '../routes';

/** Each step rejects after 15 s in all, however many requests it needs. */
interface AuthSteps {
  signIn: (credentials: Credentials) => Promise<SentCode>;
  register: (credentials: Credentials) => Promise<SentCode>;
  requestCode: () => Promise<SentCode>;
  verifyCode: (
    code: string,
    registration: Registration | null,
  ) => Promise<void>;
  requestPasswordReset: (email: string) => Promise<void>;
}

export function useAuthSteps(): AuthSteps {
  const {auth, callFunction} = useDependencies().backend;
  const language = useLanguage();

  async function requestCode(): Promise<SentCode> {
    const result = await callFunction('requestSignInCode', {language});
    if (!result.isSuccess) throw new CodeError(result.failure);
    return {
      maskedEmail: result.maskedEmail,
      resendAt: Date.now() + result.resendAfterSeconds * 1000,
    };
  }

  /** An interrupted registration has left its account behind, so the same password continues it. */
  async function createOrResumeAccount(
    credentials: Credentials,
  ): Promise<void> {
    try {
      await auth.createAccount(credentials);
    } catch (error) {
      if (getErrorKind(error) !== 'emailInUse') throw error;
      await auth.signInWithPassword(credentials).catch(() => {
        throw error;
      });
    }
  }

  async function verifyCode(
    code: string,
    registration: Registration | null,
  ): Promise<void> {
    const result = await callFunction('verifySignInCode', {
      code,
      language,
      registration,
    });
    if (!result.isSuccess) throw new CodeError(result.failure);
    useSessionStore.setState({
      session: await auth.signInWithToken(result.customToken),
      lastEnd: null,
    });
  }

  return {
    signIn: credentials =>
      limitDuration(auth.signInWithPassword(credentials).then(requestCode)),
    register: credentials =>
      limitDuration(createOrResumeAccount(credentials).then(requestCode)),
    requestCode,
    verifyCode: (code, registration) =>
      limitDuration(verifyCode(code, registration)),
    requestPasswordReset: email => auth.requestPasswordReset(email, language),
  };
}
