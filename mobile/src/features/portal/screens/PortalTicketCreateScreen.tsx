import {ticketRequestSchema} from '@servitakt/domain';
import Camera from 'lucide-react-native/icons/camera';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {AttachmentList, AttachSheet} from '@app/features/attachments';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useToggle} from '@app/hooks/useToggle';
import type {ScreenProps} from '@app/navigation/routes';
import {usePortalAccount} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {ReadOnlyNotice} from '../components/read-only-notice';
import {usePortalCommands} from '../hooks/usePortalCommands';

export function PortalTicketCreateScreen({
  navigation,
}: ScreenProps<'PortalTicketCreate'>): ReactElement {
  const {t} = useTranslation();
  const {isReadOnly} = usePortalAccount().portalTenant;
  const {createTicket} = usePortalCommands();
  const [ticketId] = useState(useDependencies().device.generateId);
  const attachSheet = useToggle();
  const form = useSchemaForm(ticketRequestSchema, {
    title: '',
    body: '',
    attachments: [],
  });
  const {control} = form;
  const {
    field: {value: attachments, onChange: setAttachments},
  } = useController({control, name: 'attachments'});

  return (
    <FormScreen
      title={t('tickets.new')}
      form={form}
      saveLabel={t('portal.sendTicket')}
      notice={isReadOnly && <ReadOnlyNotice />}
      onSave={request => createTicket(ticketId, request)}
      onSaved={() => navigation.replace('PortalTicket', {ticketId})}>
      <TextField
        control={control}
        name="title"
        label={t('portal.subject')}
        placeholder={t('portal.subjectPlaceholder')}
        autoFocus
      />
      <TextField
        control={control}
        name="body"
        kind="multiline"
        label={t('records.fields.description')}
        placeholder={t('portal.descriptionPlaceholder')}
        hint={t('portal.descriptionHint')}
      />
      <AttachmentList attachments={attachments} onChange={setAttachments} />
      <Button
        label={t('attachments.attach')}
        icon={Camera}
        variant="secondary"
        onPress={attachSheet.open}
      />
      {attachSheet.isOpen && (
        <AttachSheet
          attachments={attachments}
          onChange={setAttachments}
          onClose={attachSheet.close}
        />
      )}
    </FormScreen>
  );
}
