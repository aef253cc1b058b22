import {contactFieldsSchema, type Customer} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '@app/components/field/TextField';
import {FormSheet} from '@app/components/sheet/FormSheet';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useCustomerCommands} from '../../hooks/useCustomerCommands';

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
  const {createContact} = useCustomerCommands();
  const form = useSchemaForm(contactFieldsSchema, {
    name: '',
    email: '',
    phone: '',
  });

  return (
    <FormSheet
      title={t('customers.newContact')}
      subtitle={customer.name}
      form={form}
      onClose={onClose}
      onSave={async fields => {
        const contactId = await createContact(customer, fields);
        if (contactId) onCreated?.(contactId);
        return contactId !== null;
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
    </FormSheet>
  );
}
