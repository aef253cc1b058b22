import type {Ticket} from '@servitakt/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {CheckMark} from '@app/components/checkbox';
import {PagedList} from '@app/components/paged-list';
import {Touchable} from '@app/components/touchable';
import {useWorkflow} from '@app/features/workflow';
import {useNow} from '@app/hooks/useNow';
import type {RecordList} from '@app/sync';
import type {TicketSelection} from '../../hooks/useTicketSelection';
import {StatusSheet} from '../status-sheet';
import {TicketCard} from '../ticket-card';
import {TicketLink} from '../ticket-link';
import {styles} from './styles';

interface Props {
  tickets: RecordList<Ticket>;
  empty: ReactElement;
  header?: ReactElement;
  /** Lets a long press start the selection mode. */
  selection?: TicketSelection;
}

/** Ticket cards that open their detail and change their status in place. */
export function TicketList({
  tickets,
  empty,
  header,
  selection,
}: Props): ReactElement {
  const statuses = useWorkflow().rows;
  const now = useNow();
  const [statusTicket, setStatusTicket] = useState<Ticket | null>(null);

  const {selectedIds, toggleTicket} = selection ?? {};

  const renderTicket = useCallback(
    (ticket: Ticket) => {
      const status = statuses.find(({id}) => id === ticket.statusId);
      const toggleSelected = toggleTicket && (() => toggleTicket(ticket.id));
      if (selectedIds) {
        const isSelected = selectedIds.includes(ticket.id);
        return (
          <Touchable
            role="checkbox"
            aria-checked={isSelected}
            testID="ticket-card"
            onPress={toggleSelected}
            style={styles.selectableRow}>
            <CheckMark isChecked={isSelected} />
            <View style={styles.selectableCard}>
              <TicketCard ticket={ticket} now={now} status={status} />
            </View>
          </Touchable>
        );
      }
      return (
        <TicketLink
          ticket={ticket}
          onLongPress={toggleSelected}
          onChangeStatus={() => setStatusTicket(ticket)}>
          <TicketCard
            ticket={ticket}
            now={now}
            status={status}
            onStatusPress={() => setStatusTicket(ticket)}
          />
        </TicketLink>
      );
    },
    [now, statuses, selectedIds, toggleTicket],
  );

  return (
    <>
      <PagedList
        list={tickets}
        header={header}
        empty={empty}
        isCompact={header !== undefined}
        renderRow={renderTicket}
      />
      {statusTicket && (
        <StatusSheet
          ticket={statusTicket}
          onClose={() => setStatusTicket(null)}
        />
      )}
    </>
  );
}
