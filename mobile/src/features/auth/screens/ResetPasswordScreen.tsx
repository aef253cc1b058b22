import {credentialsSchema} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {TextField} from '@app/components/field/TextField';
import {Notice} from '@app/components/notice';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {AuthLayout} from '../components/auth-layout';
import {useAuthRequest} from '../hooks/useAuthRequest';
import {useAuthSteps} from '../hooks/useAuthSteps';
import type {AuthScreenProps} from '../routes';

const formSchema = credentialsSchema.pick({email: true});

export function ResetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ResetPassword'>): ReactElement {
  const {t} = useTranslation();
  const {requestPasswordReset} = useAuthSteps();
  const {isBusy, error, runRequest} = useAuthRequest();
  const {control, handleSubmit} = useSchemaForm(formSchema, route.params);
  const [sentTo, setSentTo] = useState<string | null>(null);

  const submitForm = handleSubmit(({email}) =>
    runRequest(async () => {
      await requestPasswordReset(email);
      setSentTo(email);
    }),
  );

  return (
    <AuthLayout
      title={t('auth.resetTitle')}
      subtitle={t('auth.resetSubtitle')}
      onBack={() => navigation.goBack()}>
      {sentTo ? (
        <>
          <Notice
            tone="success"
            message={t('auth.resetSent', {email: sentTo})}
          />
          <Button
            label={t('auth.backToSignIn')}
            onPress={() => navigation.goBack()}
          />
        </>
      ) : (
        <>
          <TextField
            control={control}
            name="email"
            label={t('common.email')}
            kind="email"
            autoComplete="email"
            onSubmitEditing={() => void submitForm()}
          />
          {error && <Notice tone="danger" message={error} />}
          <Button
            label={t('auth.sendLink')}
            isBusy={isBusy}
            onPress={() => void submitForm()}
          />
        </>
      )}
    </AuthLayout>
  );
}
