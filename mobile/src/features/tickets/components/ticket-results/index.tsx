import {useNavigation} from '@react-navigation/native';
import type {TicketFilter} from '@servitakt/domain';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {Fab} from '@app/components/fab';
import {useFilterLabels} from '../../hooks/useFilterLabels';
import type {TicketSelection} from '../../hooks/useTicketSelection';
import {useTickets} from '../../hooks/useTickets';
import {hasFieldFilter} from '../../ticketFilter';
import {BulkBar} from '../bulk-bar';
import {TicketList} from '../ticket-list';

interface Props {
  filter: TicketFilter;
  searchText: string;
  selection: TicketSelection;
  onClearFilters: () => void;
}

/** The list view of the Tickets tab. */
export function TicketResults({
  filter,
  searchText,
  selection,
  onClearFilters,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const tickets = useTickets(filter, searchText);
  const criteria = [
    searchText && t('common.quoted', {text: searchText}),
    ...Object.values(useFilterLabels(filter)),
  ];
  const openForm = (): void => navigation.navigate('TicketCreate');

  const empty =
    searchText || hasFieldFilter(filter) ? (
      <EmptyState
        icon={SearchX}
        title={t('common.noMatchTitle')}
        hint={t('tickets.noMatchHint', {
          criteria: criteria.filter(Boolean).join(' · '),
        })}
        action={{label: t('common.clearFilters'), onPress: onClearFilters}}
      />
    ) : (
      <EmptyState
        icon={TicketIcon}
        title={t(
          filter.isClosed === false
            ? 'tickets.noOpenTitle'
            : 'tickets.emptyTitle',
        )}
        hint={t('tickets.emptyHint')}
        action={{label: t('tickets.create'), icon: Plus, onPress: openForm}}
      />
    );

  return (
    <>
      <TicketList tickets={tickets} empty={empty} selection={selection} />
      {selection.selectedIds ? (
        <BulkBar tickets={tickets.rows} selection={selection} />
      ) : (
        <Fab label={t('tickets.new')} onPress={openForm} />
      )}
    </>
  );
}
