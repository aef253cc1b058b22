import {BLANK_CONTACT_FIELDS} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {useInitialRecord} from '@app/hooks/useInitialRecord';
import type {ScreenProps} from '@app/navigation/routes';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useRecord} from '@app/sync';
import {ContactForm} from '../components/contact-form';
import {useContactCommands} from '../hooks/useContactCommands';

export function ContactCreateScreen({
  route,
}: ScreenProps<'ContactCreate'>): ReactElement {
  const {t} = useTranslation();
  const {createContact} = useContactCommands();
  const [contactId] = useState(useDependencies().device.generateId);
  const state = useRecord('customers', route.params.customerId);
  const customer = useInitialRecord(state.record);
  const title = t('customers.newContact');

  if (!customer) return <MissingRecordScreen title={title} state={state} />;
  return (
    <ContactForm
      title={title}
      contactId={contactId}
      customer={customer}
      initialFields={BLANK_CONTACT_FIELDS}
      onSave={fields => createContact(contactId, customer, fields)}
    />
  );
}
