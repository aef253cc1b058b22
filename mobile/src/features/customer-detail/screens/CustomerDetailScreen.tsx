import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@app/components/icon-button';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {Screen, ScrollBody} from '@app/components/screen';
import type {ScreenProps} from '@app/navigation/routes';
import {usePermission} from '@app/providers/AccountContext';
import {useRecord} from '@app/sync';
import {CustomerSummary} from '../components/customer-summary';
import {CustomerTabs} from '../components/tabs';

export function CustomerDetailScreen({
  navigation,
  route,
}: ScreenProps<'CustomerDetail'>): ReactElement {
  const {t} = useTranslation();
  const {customerId} = route.params;
  const canEdit = usePermission('manageCustomers');
  const state = useRecord('customers', customerId);
  const customer = state.record;
  if (!customer)
    return (
      <MissingRecordScreen title={t('customers.customer')} state={state} />
    );

  return (
    <Screen
      title={t(`customers.types.${customer.type}`)}
      actions={
        canEdit && (
          <IconButton
            icon={Pencil}
            label={t(`customers.editTitles.${customer.type}`)}
            onPress={() => navigation.navigate('CustomerEdit', {customerId})}
          />
        )
      }>
      <ScrollBody>
        <CustomerSummary customer={customer} />
        <CustomerTabs customer={customer} />
      </ScrollBody>
    </Screen>
  );
}
