import {useTranslation} from 'react-i18next';
import {showToast} from '@app/components/toast-host/showToast';
import {getErrorKind} from '@app/firebase/requestError';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useSessionStore} from '@app/store/session.store';
import {useEndSession} from '@app/sync/hooks/useEndSession';

/** After `failed`, the user has been told why. */
type PasswordChangeOutcome = 'changed' | 'wrongPassword' | 'failed';

/** Changes the password, which revokes every session, and signs this device in again. */
export function usePasswordChange(): (
  password: string,
  newPassword: string,
) => Promise<PasswordChangeOutcome> {
  const {t} = useTranslation();
  const {auth, callFunction} = useDependencies().backend;
  const {email} = useCurrentUser();
  const endSession = useEndSession();

  return async (password, newPassword) => {
    try {
      const {customToken} = await callFunction('changePassword', {
        passwordIdToken: await auth.fetchPasswordIdToken({email, password}),
        newPassword,
      });
      showToast('success', t('settings.passwordChanged'));
      await endSession('revoked');
      useSessionStore.setState({
        session: await auth.signInWithToken(customToken),
        lastEnd: null,
      });
      return 'changed';
    } catch (error) {
      const kind = getErrorKind(error);
      if (kind === 'wrongCredentials') return 'wrongPassword';
      showToast('error', t(`errors.${kind}`));
      return 'failed';
    }
  };
}
