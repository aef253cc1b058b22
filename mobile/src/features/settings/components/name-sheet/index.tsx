import {profileFieldsSchema} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '@app/components/field/TextField';
import {FormSheet} from '@app/components/sheet/FormSheet';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useOnlineCommand} from '@app/sync';

export function NameSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const runCommand = useOnlineCommand();
  const form = useSchemaForm(profileFieldsSchema, {
    name: useCurrentUser().name,
  });
  return (
    <FormSheet
      title={t('settings.changeName')}
      form={form}
      onClose={onClose}
      onSave={fields => runCommand('updateProfile', fields)}>
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        kind="name"
        autoComplete="name"
      />
    </FormSheet>
  );
}
