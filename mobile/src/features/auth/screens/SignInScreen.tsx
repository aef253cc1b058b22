import {credentialsSchema} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {TextField} from '@app/components/field/TextField';
import {Notice} from '@app/components/notice';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useSessionStore} from '@app/store/session.store';
import {AuthLayout} from '../components/auth-layout';
import {useAuthRequest} from '../hooks/useAuthRequest';
import {useAuthSteps} from '../hooks/useAuthSteps';
import type {AuthScreenProps} from '../routes';

export function SignInScreen({
  navigation,
}: AuthScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const {signIn} = useAuthSteps();
  const {isBusy, error, runRequest} = useAuthRequest();
  const wasRevoked = useSessionStore(({lastEnd}) => lastEnd === 'revoked');
  const {control, handleSubmit, getValues, setFocus} = useSchemaForm(
    credentialsSchema,
    {email: '', password: ''},
  );

  const submitForm = handleSubmit(credentials =>
    runRequest(async () =>
      navigation.navigate('Code', {
        sentCode: await signIn(credentials),
        registration: null,
      }),
    ),
  );

  return (
    <AuthLayout
      title={t('auth.signInTitle')}
      subtitle={t('auth.signInSubtitle')}>
      {wasRevoked && !error && (
        <Notice tone="info" message={t('auth.sessionRevoked')} />
      )}
      <TextField
        control={control}
        name="email"
        label={t('common.email')}
        kind="email"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label={t('auth.password')}
        kind="password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      {error && <Notice tone="danger" message={error} />}
      <Button
        label={t('common.continue')}
        isBusy={isBusy}
        onPress={() => void submitForm()}
      />
      <Button
        label={t('auth.forgotPassword')}
        variant="link"
        onPress={() =>
          navigation.navigate('ResetPassword', {email: getValues('email')})
        }
      />
      <Button
        label={t('auth.startTrial')}
        variant="secondary"
        onPress={() => navigation.navigate('Register')}
      />
      <Button
        label={t('auth.wasInvited')}
        variant="secondary"
        onPress={() => navigation.navigate('Join')}
      />
    </AuthLayout>
  );
}
