import {callbackRequestSchema, type CallbackRequest} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '@app/components/field/TextField';
import {FormSheet} from '@app/components/sheet/FormSheet';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useRecords} from '@app/sync';
import {usePortalCommands} from '../../hooks/usePortalCommands';
import {RECENT_CALLBACKS_QUERY} from '../../queries';

export function CallbackRequestSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {requestCallback} = usePortalCommands();
  const previous = useRecords(RECENT_CALLBACKS_QUERY).rows.find(
    ({name}) => name === user.name,
  );
  const initialValues: CallbackRequest = {
    phone: previous?.phone ?? '',
    topic: '',
  };
  const form = useSchemaForm(callbackRequestSchema, initialValues);
  return (
    <FormSheet
      title={t('portal.requestCallback')}
      form={form}
      saveLabel={t('portal.sendRequest')}
      onSave={requestCallback}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        autoComplete="tel"
        label={t('portal.yourPhone')}
      />
      <TextField
        control={form.control}
        name="topic"
        kind="multiline"
        label={t('portal.optionalTopic')}
      />
    </FormSheet>
  );
}
