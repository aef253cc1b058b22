import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '@app/components/field/TextField';
import {FormSheet} from '@app/components/sheet/FormSheet';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useDependencies} from '@app/providers/DependenciesContext';
import {
  buildCustomerFormValues,
  customerFormSchema,
} from '../../customerFormSchema';
import {useBlankCustomerFields} from '../../hooks/useBlankCustomerFields';
import {useCustomerCommands} from '../../hooks/useCustomerCommands';
import {useUniquenessCheck} from '../../hooks/useUniquenessCheck';
import {CustomerDuplicateWarning} from '../duplicate-warning';

interface Props {
  initialName?: string;
  initialMailDomain?: string | null;
  onCreated?: (customerId: string) => void;
  onClose: () => void;
}

export function CustomerCreateSheet({
  initialName = '',
  initialMailDomain,
  onCreated,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {createCustomer} = useCustomerCommands();
  const [customerId] = useState(useDependencies().device.generateId);
  const form = useSchemaForm(
    customerFormSchema,
    buildCustomerFormValues({
      ...useBlankCustomerFields(),
      name: initialName,
      mailDomains: initialMailDomain ? [initialMailDomain] : [],
    }),
  );
  const {control} = form;
  const checkUniqueness = useUniquenessCheck(form, customerId);

  return (
    <FormSheet
      title={t('customers.new')}
      form={form}
      onClose={onClose}
      onSave={async fields => {
        if (!checkUniqueness(fields)) return false;
        const isQueued = await createCustomer(customerId, fields);
        if (isQueued) onCreated?.(customerId);
        return isQueued;
      }}>
      <TextField
        control={control}
        name="name"
        label={t('customers.companyName')}
        kind="name"
      />
      <CustomerDuplicateWarning control={control} ownId={customerId} />
      <TextField
        control={control}
        name="mailDomains.0.mailDomain"
        label={t('customers.mailDomain')}
        hint={t('customers.mailDomainHint')}
        kind="url"
      />
      <TextField
        control={control}
        name="phone"
        label={t('common.phone')}
        kind="phone"
      />
    </FormSheet>
  );
}
