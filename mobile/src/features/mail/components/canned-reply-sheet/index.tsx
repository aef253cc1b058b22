import {cannedReplyFieldsSchema, type CannedReply} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {TextField} from '@app/components/field/TextField';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {FormSheet} from '@app/components/sheet/FormSheet';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useToggle} from '@app/hooks/useToggle';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useOnlineCommand} from '@app/sync';

interface Props {
  /** Null adds one. */
  cannedReply: CannedReply | null;
  onClose: () => void;
}

export function CannedReplySheet({cannedReply, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {device} = useDependencies();
  const runCommand = useOnlineCommand();
  const confirmation = useToggle();
  const [id] = useState(() => cannedReply?.id ?? device.generateId());
  const form = useSchemaForm(cannedReplyFieldsSchema, {
    title: cannedReply?.title ?? '',
    body: cannedReply?.body ?? '',
  });

  async function deleteCannedReply(): Promise<void> {
    if (await runCommand('deleteCannedReply', {id})) onClose();
  }

  if (confirmation.isOpen)
    return (
      <ConfirmSheet
        title={t('mail.deleteCannedReplyTitle')}
        message={t('mail.deleteCannedReplyMessage')}
        confirmLabel={t('mail.deleteCannedReply')}
        onConfirm={() => void deleteCannedReply()}
        onClose={confirmation.close}
      />
    );
  return (
    <FormSheet
      title={t(cannedReply ? 'mail.editCannedReply' : 'mail.newCannedReply')}
      form={form}
      onSave={fields => runCommand('saveCannedReply', {...fields, id})}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="title"
        label={t('records.fields.title')}
      />
      <TextField
        control={form.control}
        name="body"
        label={t('records.fields.body')}
        kind="multiline"
      />
      {cannedReply && (
        <Button
          label={t('mail.deleteCannedReply')}
          variant="danger"
          onPress={confirmation.open}
        />
      )}
    </FormSheet>
  );
}
