import type {PortalTicket} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useRecords} from '@app/sync';
import {usePortalMessages} from '../../hooks/usePortalMessages';
import {buildTicketsQuery} from '../../queries';

const MAX_TICKET_COUNT = 10;

function MessagePrefetch({ticket}: {ticket: PortalTicket}): null {
  usePortalMessages(ticket);
  return null;
}

/** Keeps the newest open tickets on the device, so that they open offline without an earlier visit. */
export function PortalPrefetch(): ReactElement[] {
  return useRecords(buildTicketsQuery(false))
    .rows.slice(0, MAX_TICKET_COUNT)
    .map(ticket => <MessagePrefetch key={ticket.id} ticket={ticket} />);
}
