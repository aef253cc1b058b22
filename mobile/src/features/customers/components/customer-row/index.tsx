import {useNavigation} from '@react-navigation/native';
import type {Customer} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {PendingSyncChip} from '@app/components/chip';
import {ListRow} from '@app/components/list-row';
import {useIsPendingSync} from '@app/sync';
import {describeCustomer} from '../../describeCustomer';
import {ArchivedChip} from '../archived-chip';

export function CustomerRow({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPendingSync = useIsPendingSync(customer.id);
  const archivedChip = customer.isArchived ? <ArchivedChip /> : undefined;
  return (
    <ListRow
      leading={<Avatar name={customer.name} size={42} />}
      title={customer.name}
      subtitle={describeCustomer(t, customer)}
      trailing={
        isPendingSync ? (
          <PendingSyncChip recordId={customer.id} />
        ) : (
          archivedChip
        )
      }
      onPress={() =>
        navigation.navigate('CustomerDetail', {customerId: customer.id})
      }
    />
  );
}
