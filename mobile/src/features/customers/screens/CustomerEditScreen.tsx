import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ForbiddenScreen} from '@app/components/load-state/ForbiddenScreen';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {useInitialRecord} from '@app/hooks/useInitialRecord';
import type {ScreenProps} from '@app/navigation/routes';
import {usePermission} from '@app/providers/AccountContext';
import {useRecord} from '@app/sync';
import {CustomerForm} from '../components/customer-form';
import {useCustomerCommands} from '../hooks/useCustomerCommands';

export function CustomerEditScreen({
  route,
}: ScreenProps<'CustomerEdit'>): ReactElement {
  const {t} = useTranslation();
  const canEdit = usePermission('manageCustomers');
  const {updateCustomer} = useCustomerCommands();
  const state = useRecord('customers', route.params.customerId);
  const customer = useInitialRecord(state.record);
  const title = t('customers.editTitles.customer');

  if (!canEdit) return <ForbiddenScreen title={title} />;
  if (!customer) return <MissingRecordScreen title={title} state={state} />;
  return (
    <CustomerForm
      isNew={false}
      customerId={customer.id}
      initialFields={customer}
      onSave={fields => updateCustomer(customer, fields)}
    />
  );
}
