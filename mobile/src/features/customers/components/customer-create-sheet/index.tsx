import {
  allowBlank,
  customerFieldsSchema,
  mailDomainSchema,
  NO_DEPARTMENT,
} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '@app/components/field/TextField';
import {FormSheet} from '@app/components/sheet/FormSheet';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useCustomerCommands} from '../../hooks/useCustomerCommands';

const formSchema = customerFieldsSchema
  .pick({name: true, phone: true})
  .extend({mailDomain: allowBlank(mailDomainSchema)});

interface Props {
  initialName?: string;
  onCreated?: (customerId: string) => void;
  onClose: () => void;
}

export function CustomerCreateSheet({
  initialName = '',
  onCreated,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {departmentId} = useCurrentUser();
  const {createCustomer} = useCustomerCommands();
  const form = useSchemaForm(formSchema, {
    name: initialName,
    phone: '',
    mailDomain: '',
  });

  return (
    <FormSheet
      title={t('customers.new')}
      form={form}
      onClose={onClose}
      onSave={async ({name, phone, mailDomain}) => {
        const customerId = await createCustomer({
          type: 'customer',
          name,
          phone,
          mailDomains: mailDomain ? [mailDomain] : [],
          departmentId: departmentId ?? NO_DEPARTMENT,
        });
        if (customerId) onCreated?.(customerId);
        return customerId !== null;
      }}>
      <TextField
        control={form.control}
        name="name"
        label={t('customers.companyName')}
        kind="name"
      />
      <TextField
        control={form.control}
        name="mailDomain"
        label={t('customers.mailDomain')}
        hint={t('customers.mailDomainHint')}
        kind="url"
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
