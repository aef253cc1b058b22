import type {Ticket} from '@servitakt/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {PagedList} from '@app/components/paged-list';
import {useWorkflow} from '@app/features/workflow';
import {useNow} from '@app/hooks/useNow';
import type {RecordList} from '@app/sync';
import {StatusSheet} from '../status-sheet';
import {TicketCard} from '../ticket-card';
import {TicketLink} from '../ticket-link';

interface Props {
  tickets: RecordList<Ticket>;
  empty: ReactElement;
  header?: ReactElement;
}

/** Ticket cards that open their detail and change their status in place. */
export function TicketList({tickets, empty, header}: Props): ReactElement {
  const statuses = useWorkflow().rows;
  const now = useNow();
  const [statusTicket, setStatusTicket] = useState<Ticket | null>(null);

  const renderTicket = useCallback(
    (ticket: Ticket) => (
      <TicketLink
        ticket={ticket}
        onChangeStatus={() => setStatusTicket(ticket)}>
        <TicketCard
          ticket={ticket}
          now={now}
          status={statuses.find(({id}) => id === ticket.statusId)}
          onStatusPress={() => setStatusTicket(ticket)}
        />
      </TicketLink>
    ),
    [now, statuses],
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
