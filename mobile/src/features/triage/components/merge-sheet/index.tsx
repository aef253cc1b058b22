import {useNavigation} from '@react-navigation/native';
import {
  buildQuery,
  hasSameCustomer,
  ticketQueries,
  type Ticket,
} from '@servitakt/domain';
import Merge from 'lucide-react-native/icons/merge';
import TicketIcon from 'lucide-react-native/icons/ticket';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {IconTile} from '@app/components/icon-tile';
import {ListRow} from '@app/components/list-row';
import {RowList} from '@app/components/row-list';
import {SearchField} from '@app/components/search-field';
import {Sheet} from '@app/components/sheet';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {useFormat} from '@app/i18n/useFormat';
import {useSearch} from '@app/sync';
import {useTriageCommands} from '../../hooks/useTriageCommands';

interface Props {
  ticket: Ticket;
  onClose: () => void;
}

/** Picks an open ticket of the same customer, asks, merges `ticket` into it and opens it. */
export function MergeSheet({ticket, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const navigation = useNavigation();
  const {mergeInto} = useTriageCommands(ticket);
  const [searchText, setSearchText] = useState('');
  const [target, setTarget] = useState<Ticket | null>(null);
  const openQuery = buildQuery(ticketQueries.tickets, {
    equals: {customerId: ticket.customerId, isClosed: false},
  });
  const matches = useSearch(
    searchText,
    token =>
      token
        ? buildQuery(ticketQueries.ticketSearch, {contains: token})
        : openQuery,
    openQuery.filters,
  );
  const candidates = matches.rows.filter(
    other => other.id !== ticket.id && hasSameCustomer(ticket, other),
  );

  async function mergeAndOpen(chosen: Ticket): Promise<void> {
    if (await mergeInto(chosen))
      navigation.navigate('TicketDetail', {ticketId: chosen.id});
  }

  if (target)
    return (
      <ConfirmSheet
        title={t('triage.mergeTitle')}
        message={t('triage.mergeMessage', {
          source: ticket.title,
          target: target.title,
        })}
        confirmLabel={t('triage.merge')}
        onConfirm={() => void mergeAndOpen(target)}
        onClose={onClose}
      />
    );
  return (
    <Sheet
      isTall
      title={t('triage.mergeInto')}
      subtitle={ticket.customerName ?? ticket.requesterEmail ?? undefined}
      onClose={onClose}>
      <SearchField
        placeholder={t('triage.mergeSearch')}
        onSearch={setSearchText}
      />
      <RowList
        list={{...matches, rows: candidates}}
        renderRow={candidate => (
          <ListRow
            leading={<IconTile icon={TicketIcon} tone="info" />}
            title={candidate.title}
            subtitle={[
              candidate.number && `#${candidate.number}`,
              formatDate(candidate.createdAt, 'shortDate'),
              candidate.assigneeName,
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => setTarget(candidate)}
          />
        )}
        empty={
          <EmptyState
            isCompact
            icon={Merge}
            title={t(
              searchText ? 'common.noMatchTitle' : 'triage.noTargetTitle',
            )}
            hint={t('triage.noTargetHint')}
          />
        }
      />
    </Sheet>
  );
}
