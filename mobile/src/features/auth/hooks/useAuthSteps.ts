import type {
  CodeVerification,
  Credentials,
  InvitationAnswer,
  InvitationOffer,
} from '@servitakt/domain';
import {getErrorKind, limitDuration} from '@app/firebase/requestError';
import {useLanguage} from '@app/i18n/useFormat';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useSessionStore} from '@app/store/session.store';
import {CodeError} from '../describeAuthError';
import type {SentCode} from '../routes';

type Verification = Omit<CodeVerification, 'language'>;

/** Each step rejects after 15 s in all, however many requests it needs. */
interface AuthSteps {
  signIn: (credentials: Credentials) => Promise<SentCode>;
  register: (credentials: Credentials) => Promise<SentCode>;
  requestCode: () => Promise<SentCode>;
  /** Resolves to the invitations that await an answer. If there are none, the session has started. */
  verifyCode: (verification: Verification) => Promise<InvitationOffer[]>;
  answerInvitation: (answer: InvitationAnswer) => Promise<void>;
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

  async function startSession(customToken: string): Promise<void> {
    useSessionStore.setState({
      session: await auth.signInWithToken(customToken),
      lastEnd: null,
    });
  }

  async function verifyCode(
    verification: Verification,
  ): Promise<InvitationOffer[]> {
    const result = await callFunction('verifySignInCode', {
      ...verification,
      language,
    });
    if (result.isSuccess) {
      await startSession(result.customToken);
      return [];
    }
    if (result.failure.kind === 'invitationUnanswered')
      return result.failure.offers;
    throw new CodeError(result.failure);
  }

  async function answerInvitation(answer: InvitationAnswer): Promise<void> {
    const result = await callFunction('answerInvitation', answer);
    if (!result.isSuccess) throw new CodeError(result.failure);
    if (result.customToken) await startSession(result.customToken);
  }

  return {
    signIn: credentials =>
      limitDuration(auth.signInWithPassword(credentials).then(requestCode)),
    register: credentials =>
      limitDuration(createOrResumeAccount(credentials).then(requestCode)),
    requestCode,
    verifyCode: verification => limitDuration(verifyCode(verification)),
    answerInvitation: answer => limitDuration(answerInvitation(answer)),
    requestPasswordReset: email => auth.requestPasswordReset(email, language),
  };
}
