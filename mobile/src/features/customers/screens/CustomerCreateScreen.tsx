import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ForbiddenScreen} from '@app/components/load-state/ForbiddenScreen';
import type {ScreenProps} from '@app/navigation/routes';
import {usePermission} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {CustomerForm} from '../components/customer-form';
import {useBlankCustomerFields} from '../hooks/useBlankCustomerFields';
import {useCustomerCommands} from '../hooks/useCustomerCommands';

export function CustomerCreateScreen({
  navigation,
  route,
}: ScreenProps<'CustomerCreate'>): ReactElement {
  const {t} = useTranslation();
  const canCreate = usePermission('manageCustomers');
  const {createCustomer} = useCustomerCommands();
  const blankFields = useBlankCustomerFields();
  const [customerId] = useState(useDependencies().device.generateId);
  // A deep link may carry any text.
  const type = route.params?.type === 'supplier' ? 'supplier' : 'customer';

  if (!canCreate) return <ForbiddenScreen title={t('customers.new')} />;
  return (
    <CustomerForm
      isNew
      customerId={customerId}
      initialFields={{...blankFields, type}}
      onSave={fields => createCustomer(customerId, fields)}
      onSaved={() => navigation.replace('CustomerDetail', {customerId})}
    />
  );
}
