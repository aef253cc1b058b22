import type {Ticket} from '@servitakt/domain';
import {useRef, type ReactElement} from 'react';
import type {View} from 'react-native';
import {TicketCard} from '../ticket-card';
import {TicketLink} from '../ticket-link';
import {useStyles} from './styles';
import {LIFT_DELAY_MS} from './useCardDrag';

interface Props {
  ticket: Ticket;
  now: number;
  /** The card is being dragged, so only its outline stays in the column. */
  isLifted: boolean;
  onPressIn: (ticket: Ticket, card: View) => void;
  onChangeStatus: (ticket: Ticket) => void;
}

/** A long-press handler keeps the end of a drag from counting as a tap. */
function ignoreLongPress(): void {}

export function BoardCard({
  ticket,
  now,
  isLifted,
  onPressIn,
  onChangeStatus,
}: Props): ReactElement {
  const styles = useStyles();
  const cardRef = useRef<View>(null);
  return (
    <TicketLink
      ref={cardRef}
      ticket={ticket}
      delayLongPress={LIFT_DELAY_MS}
      onLongPress={ignoreLongPress}
      onPressIn={() => {
        if (cardRef.current) onPressIn(ticket, cardRef.current);
      }}
      onChangeStatus={() => onChangeStatus(ticket)}
      style={isLifted && styles.outline}>
      <TicketCard ticket={ticket} now={now} style={isLifted && styles.hidden} />
    </TicketLink>
  );
}
