import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {Fab} from '@app/components/fab';
import {FilterChip, FilterChipRow} from '@app/components/filter-chips';
import {RowGroup} from '@app/components/list-row';
import {PagedList} from '@app/components/paged-list';
import {Screen} from '@app/components/screen';
import {SearchField} from '@app/components/search-field';
import {usePermission} from '@app/providers/AccountContext';
import {CustomerRow} from '../components/customer-row';
import {useCustomerSearch} from '../hooks/useCustomerSearch';
import {ACTIVE_CUSTOMER_FILTER} from '../queries';

const TYPE_FILTERS = [undefined, 'customer', 'supplier'] as const;

export function CustomersScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canCreate = usePermission('manageCustomers');
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(ACTIVE_CUSTOMER_FILTER);
  const customers = useCustomerSearch(searchText, filter);
  const type = filter.type ?? 'customer';
  const openForm = (): void => navigation.navigate('CustomerCreate', {type});

  function renderEmptyState(): ReactElement {
    if (searchText)
      return (
        <EmptyState
          icon={SearchX}
          title={t('common.noMatchTitle')}
          hint={t('customers.noMatchFilterHint')}
        />
      );
    if (filter.isArchived)
      return (
        <EmptyState
          icon={Archive}
          title={t('customers.emptyArchiveTitle')}
          hint={t('customers.emptyArchiveHint')}
        />
      );
    return (
      <EmptyState
        icon={Building}
        title={t(`customers.emptyTitles.${type}`)}
        hint={t(
          canCreate
            ? `customers.emptyHints.${type}`
            : 'customers.emptyReadOnlyHint',
        )}
        action={
          canCreate
            ? {
                label: t(`customers.createLabels.${type}`),
                icon: Plus,
                onPress: openForm,
              }
            : undefined
        }
      />
    );
  }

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
      <FilterChipRow>
        {TYPE_FILTERS.map(value => (
          <FilterChip
            key={value ?? 'all'}
            label={t(value ? `customers.typeFilters.${value}` : 'common.all')}
            isSelected={filter.type === value}
            onPress={() => setFilter({...filter, type: value})}
          />
        ))}
        <FilterChip
          label={t('customers.archiveFilter')}
          isSelected={filter.isArchived === true}
          onPress={() => setFilter({...filter, isArchived: !filter.isArchived})}
        />
      </FilterChipRow>
      <PagedList
        list={customers}
        renderRow={customer => (
          <RowGroup>
            <CustomerRow customer={customer} />
          </RowGroup>
        )}
        empty={renderEmptyState()}
      />
      {canCreate && (
        <Fab label={t(`customers.newTitles.${type}`)} onPress={openForm} />
      )}
    </Screen>
  );
}
