import {
  emailSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '@app/components/button';
import {TextField} from '@app/components/field/TextField';
import {Notice} from '@app/components/notice';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {AuthLayout} from '../components/auth-layout';
import {useAuthRequest} from '../hooks/useAuthRequest';
import {useAuthSteps} from '../hooks/useAuthSteps';
import type {AuthScreenProps} from '../routes';

const formSchema = z.object({email: emailSchema, password: newPasswordSchema});

/** Creates the account of an invited person, who registers no company. */
export function JoinScreen({
  navigation,
}: AuthScreenProps<'Join'>): ReactElement {
  const {t} = useTranslation();
  const {register} = useAuthSteps();
  const {isBusy, error, runRequest} = useAuthRequest();
  const {control, handleSubmit} = useSchemaForm(formSchema, {
    email: '',
    password: '',
  });

  const submitForm = handleSubmit(credentials =>
    runRequest(async () =>
      navigation.navigate('Code', {
        sentCode: await register(credentials),
        registration: null,
        isInvited: true,
      }),
    ),
  );

  return (
    <AuthLayout
      title={t('auth.joinTitle')}
      subtitle={t('auth.joinSubtitle')}
      onBack={() => navigation.goBack()}>
      <TextField
        control={control}
        name="email"
        label={t('common.email')}
        hint={t('auth.joinEmailHint')}
        kind="email"
        autoComplete="email"
      />
      <TextField
        control={control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', {count: MIN_PASSWORD_LENGTH})}
        kind="password"
        autoComplete="new-password"
        onSubmitEditing={() => void submitForm()}
      />
      {error && <Notice tone="danger" message={error} />}
      <Button
        label={t('common.continue')}
        isBusy={isBusy}
        onPress={() => void submitForm()}
      />
    </AuthLayout>
  );
}
