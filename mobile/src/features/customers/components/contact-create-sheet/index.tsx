import {
  BLANK_CONTACT_FIELDS,
  contactFieldsSchema,
  type Customer,
} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '@app/components/field/TextField';
import {FormSheet} from '@app/components/sheet/FormSheet';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useContactCommands} from '../../hooks/useContactCommands';
import {ContactDuplicateWarning} from '../duplicate-warning';

interface Props {
  customer: Customer;
  onCreated?: (contactId: string) => void;
  onClose: () => void;
}

export function ContactCreateSheet({
  customer,
  onCreated,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {createContact} = useContactCommands();
  const [contactId] = useState(useDependencies().device.generateId);
  const form = useSchemaForm(contactFieldsSchema, BLANK_CONTACT_FIELDS);

  return (
    <FormSheet
      title={t('customers.newContact')}
      subtitle={customer.name}
      form={form}
      onClose={onClose}
      onSave={async fields => {
        const isQueued = await createContact(contactId, customer, fields);
        if (isQueued) onCreated?.(contactId);
        return isQueued;
      }}>
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        kind="name"
      />
      <TextField
        control={form.control}
        name="email"
        label={t('common.email')}
        kind="email"
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('common.phone')}
        kind="phone"
      />
      <ContactDuplicateWarning
        control={form.control}
        customerId={customer.id}
        ownId={contactId}
      />
    </FormSheet>
  );
}
