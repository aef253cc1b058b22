import {
  credentialsSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '@app/components/field/TextField';
import {FormSheet} from '@app/components/sheet/FormSheet';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {usePasswordChange} from '../../hooks/usePasswordChange';

const formSchema = credentialsSchema
  .pick({password: true})
  .extend({newPassword: newPasswordSchema});

export function PasswordSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const changePassword = usePasswordChange();
  const form = useSchemaForm(formSchema, {password: '', newPassword: ''});

  return (
    <FormSheet
      isAllowedWhileReadOnly
      title={t('settings.changePassword')}
      subtitle={t('settings.changePasswordHint')}
      form={form}
      onClose={onClose}
      onSave={async ({password, newPassword}) => {
        const outcome = await changePassword(password, newPassword);
        if (outcome === 'wrongPassword')
          form.setError('password', {message: t('settings.wrongPassword')});
        return outcome === 'changed';
      }}>
      <TextField
        control={form.control}
        name="password"
        label={t('settings.currentPassword')}
        kind="password"
        autoComplete="current-password"
      />
      <TextField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', {count: MIN_PASSWORD_LENGTH})}
        kind="password"
        autoComplete="new-password"
      />
    </FormSheet>
  );
}
