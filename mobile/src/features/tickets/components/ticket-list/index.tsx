import type {Ticket} from '@servitakt/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {PagedList} from '@app/components/paged-list';
import {useWorkflow} from '@app/features/workflow';
import {useNow} from '@app/hooks/useNow';
import type {RecordList} from '@app/sync';
import type {TicketSelection} from '../../hooks/useTicketSelection';
import {StatusSheet} from '../status-sheet';
import {TicketRow} from './TicketRow';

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
    (ticket: Ticket) => (
      <TicketRow
        ticket={ticket}
        status={statuses.find(({id}) => id === ticket.statusId)}
        now={now}
        isSelected={selectedIds?.includes(ticket.id)}
        onToggle={toggleTicket}
        onChangeStatus={setStatusTicket}
      />
    ),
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
