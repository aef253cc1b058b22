import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {useInitialRecord} from '@app/hooks/useInitialRecord';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecord} from '@app/sync';
import {ContactForm} from '../components/contact-form';
import {useContactCommands} from '../hooks/useContactCommands';

export function ContactEditScreen({
  route,
}: ScreenProps<'ContactEdit'>): ReactElement {
  const {t} = useTranslation();
  const {updateContact} = useContactCommands();
  const contactState = useRecord('contacts', route.params.contactId);
  const contact = useInitialRecord(contactState.record);
  const customerState = useRecord('customers', contact?.customerId ?? null);
  const customer = useInitialRecord(customerState.record);
  const title = t('customers.editContact');

  if (!contact || !customer)
    return (
      <MissingRecordScreen
        title={title}
        state={contact ? customerState : contactState}
      />
    );
  return (
    <ContactForm
      title={title}
      contactId={contact.id}
      customer={customer}
      initialFields={contact}
      onSave={fields => updateContact(contact, customer, fields)}
    />
  );
}
