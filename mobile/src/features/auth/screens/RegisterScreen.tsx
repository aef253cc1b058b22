import {
  emailSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  registrationSchema,
} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {StateField} from '@app/components/field/StateField';
import {TextField} from '@app/components/field/TextField';
import {Notice} from '@app/components/notice';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {AuthLayout} from '../components/auth-layout';
import {useAuthRequest} from '../hooks/useAuthRequest';
import {useAuthSteps} from '../hooks/useAuthSteps';
import type {AuthScreenProps} from '../routes';

const formSchema = registrationSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});

export function RegisterScreen({
  navigation,
}: AuthScreenProps<'Register'>): ReactElement {
  const {t} = useTranslation();
  const {register} = useAuthSteps();
  const {isBusy, error, runRequest} = useAuthRequest();
  const {control, handleSubmit} = useSchemaForm(formSchema, {
    companyName: '',
    userName: '',
    email: '',
    password: '',
  });

  const submitForm = handleSubmit(({email, password, ...registration}) =>
    runRequest(async () =>
      navigation.navigate('Code', {
        sentCode: await register({email, password}),
        registration,
      }),
    ),
  );

  return (
    <AuthLayout
      isCompact
      title={t('auth.registerTitle')}
      subtitle={t('auth.registerSubtitle')}
      onBack={() => navigation.goBack()}>
      <TextField
        control={control}
        name="companyName"
        label={t('auth.companyName')}
        kind="name"
        textContentType="organizationName"
      />
      <StateField control={control} name="state" />
      <TextField
        control={control}
        name="userName"
        label={t('auth.yourName')}
        kind="name"
        autoComplete="name"
      />
      <TextField
        control={control}
        name="email"
        label={t('common.email')}
        kind="email"
        autoComplete="email"
      />
      <TextField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', {count: MIN_PASSWORD_LENGTH})}
        kind="password"
        autoComplete="new-password"
        onSubmitEditing={() => void submitForm()}
      />
      {error && <Notice tone="danger" message={error} />}
      <Button
        label={t('auth.createAccount')}
        isBusy={isBusy}
        onPress={() => void submitForm()}
      />
    </AuthLayout>
  );
}
