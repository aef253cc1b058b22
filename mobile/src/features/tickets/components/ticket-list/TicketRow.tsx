import type {Ticket, WorkflowStatus} from '@servitakt/domain';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {CheckMark} from '@app/components/checkbox';
import {Touchable} from '@app/components/touchable';
import {TicketCard} from '../ticket-card';
import {TicketLink} from '../ticket-link';
import {styles} from './styles';

interface Props {
  ticket: Ticket;
  status: WorkflowStatus | undefined;
  now: number;
  /** Undefined outside the selection mode. */
  isSelected: boolean | undefined;
  onToggle: ((ticketId: string) => void) | undefined;
  onChangeStatus: (ticket: Ticket) => void;
}

/** Memoised, so that a change to one ticket renders one row. */
export const TicketRow = memo(function TicketRow({
  ticket,
  status,
  now,
  isSelected,
  onToggle,
  onChangeStatus,
}: Props): ReactElement {
  const toggleSelected = onToggle && (() => onToggle(ticket.id));
  if (isSelected !== undefined) {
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
      onChangeStatus={() => onChangeStatus(ticket)}>
      <TicketCard
        ticket={ticket}
        now={now}
        status={status}
        onStatusPress={() => onChangeStatus(ticket)}
      />
    </TicketLink>
  );
});
