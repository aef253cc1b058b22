import {useNavigation} from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {PendingSyncChip} from '@app/components/chip';
import {EmptyState} from '@app/components/empty-state';
import {Fab} from '@app/components/fab';
import {ListRow, RowGroup} from '@app/components/list-row';
import {PagedList} from '@app/components/paged-list';
import {Screen} from '@app/components/screen';
import {SearchField} from '@app/components/search-field';
import {useToggle} from '@app/hooks/useToggle';
import {usePermission} from '@app/providers/AccountContext';
import {useSearch} from '@app/sync';
import {space} from '@app/theme';
import {CustomerCreateSheet} from '../components/customer-create-sheet';
import {describeCustomer} from '../describeCustomer';
import {buildCustomersQuery} from '../queries';

export function CustomersScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canCreate = usePermission('manageCustomers');
  const creation = useToggle();
  const [searchText, setSearchText] = useState('');
  const customers = useSearch(searchText, buildCustomersQuery);
  const openCustomer = (customerId: string): void =>
    navigation.navigate('CustomerDetail', {customerId});

  return (
    <Screen
      isTab
      title={t('navigation.customers')}
      headerContent={
        <SearchField
          isOnHeader
          placeholder={t('customers.searchPlaceholder')}
          onSearch={setSearchText}
        />
      }>
      <PagedList
        list={customers}
        contentStyle={{paddingTop: space.sm}}
        renderRow={customer => (
          <RowGroup>
            <ListRow
              leading={<Avatar name={customer.name} size={42} />}
              title={customer.name}
              subtitle={describeCustomer(t, customer)}
              trailing={
                customer.number === null ? (
                  <PendingSyncChip recordId={customer.id} />
                ) : undefined
              }
              onPress={() => openCustomer(customer.id)}
            />
          </RowGroup>
        )}
        empty={
          searchText ? (
            <EmptyState
              icon={SearchX}
              title={t('customers.noMatchTitle')}
              hint={t('customers.noMatchHint')}
            />
          ) : (
            <EmptyState
              icon={Building}
              title={t('customers.emptyTitle')}
              hint={t(
                canCreate
                  ? 'customers.emptyHint'
                  : 'customers.emptyReadOnlyHint',
              )}
              action={
                canCreate
                  ? {
                      label: t('customers.create'),
                      icon: Plus,
                      onPress: creation.open,
                    }
                  : undefined
              }
            />
          )
        }
      />
      {canCreate && <Fab label={t('customers.new')} onPress={creation.open} />}
      {creation.isOpen && (
        <CustomerCreateSheet
          onCreated={openCustomer}
          onClose={creation.close}
        />
      )}
    </Screen>
  );
}
