import type {TicketFilter} from '@servitakt/domain';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChip} from '@app/components/filter-chips';
import {formatCount, useTotals} from '@app/sync';
import {buildTicketsQuery} from '../../queries';
import {hasFieldFilter, OPEN_FILTER} from '../../ticketFilter';

const NO_CUSTOMER_FILTER = {...OPEN_FILTER, customerId: null};

interface Props {
  filter: TicketFilter;
  onChange: (filter: TicketFilter) => void;
}

/** A shortcut to the open tickets without a customer, shown while there are any and no other filter applies. */
export function NoCustomerChip({filter, onChange}: Props): ReactElement | null {
  const {t} = useTranslation();
  const totals = useTotals(buildTicketsQuery(NO_CUSTOMER_FILTER));
  const isSelected = filter.customerId === null;
  if (!isSelected && (hasFieldFilter(filter) || !totals?.count)) return null;
  return (
    <FilterChip
      icon={UserRoundSearch}
      label={`${t('tickets.noCustomer')} ${formatCount(totals)}`}
      isSelected={isSelected}
      onPress={() =>
        onChange(
          isSelected ? {...filter, customerId: undefined} : NO_CUSTOMER_FILTER,
        )
      }
    />
  );
}
