import Building from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {Button} from '@app/components/button';
import {EmptyState} from '@app/components/empty-state';
import {LoadState} from '@app/components/load-state';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {SearchField} from '@app/components/search-field';
import {OptionSheet, type Option} from '@app/components/sheet/OptionSheet';
import {useToggle} from '@app/hooks/useToggle';
import {usePermission} from '@app/providers/AccountContext';
import {describeCustomer} from '../../describeCustomer';
import {useCustomerSearch} from '../../hooks/useCustomerSearch';
import {ACTIVE_CUSTOMER_FILTER} from '../../queries';
import {CustomerCreateSheet} from '../customer-create-sheet';

interface Props<Extra> {
  selectedId: string | Extra;
  /** Choices that are no customer, such as "none". They are hidden during a search. */
  extraOptions: Option<Extra>[];
  allowsCreate?: boolean;
  /** Prefills the form of a new customer. */
  newMailDomain?: string | null;
  onSelect: (customerId: string | Extra) => void;
  onClose: () => void;
}

export function CustomerPickerSheet<Extra extends null | undefined>({
  selectedId,
  extraOptions,
  allowsCreate = false,
  newMailDomain,
  onSelect,
  onClose,
}: Props<Extra>): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const customers = useCustomerSearch(searchText, ACTIVE_CUSTOMER_FILTER);
  const canCreate = usePermission('manageCustomers') && allowsCreate;
  const creation = useToggle();

  if (creation.isOpen)
    return (
      <CustomerCreateSheet
        initialName={searchText}
        initialMailDomain={newMailDomain}
        onCreated={onSelect}
        onClose={onClose}
      />
    );
  return (
    <OptionSheet<string | Extra>
      isTall
      title={t('customers.customer')}
      header={
        <>
          <SearchField
            placeholder={t('customers.searchPlaceholder')}
            onSearch={setSearchText}
          />
          {canCreate && (
            <Button
              label={t('customers.create')}
              icon={Plus}
              variant="secondary"
              onPress={creation.open}
            />
          )}
        </>
      }
      options={[
        ...(searchText ? [] : extraOptions),
        ...customers.rows.map(customer => ({
          value: customer.id,
          label: customer.name,
          hint: describeCustomer(t, customer),
          leading: <Avatar name={customer.name} size={38} />,
        })),
      ]}
      footer={
        customers.rows.length > 0 ? (
          <LoadMoreButton list={customers} />
        ) : (
          <LoadState
            isCompact
            state={customers}
            empty={
              <EmptyState
                isCompact
                icon={Building}
                title={t('customers.noMatchTitle')}
                hint={t(
                  canCreate
                    ? 'customers.noMatchCreateHint'
                    : 'customers.noMatchHint',
                )}
              />
            }
          />
        )
      }
      selectedValue={selectedId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
