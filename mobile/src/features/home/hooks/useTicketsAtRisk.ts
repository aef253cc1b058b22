import {listTicketsAtRisk, type Ticket} from '@servitakt/domain';
import {buildAssignedTicketsQuery} from '@app/features/tickets';
import {useNow} from '@app/hooks/useNow';
import {useCurrentUser, usePermission} from '@app/providers/AccountContext';
import {useRecords, type RecordList} from '@app/sync';

/**
 * The tickets with little or no SLA time left: the team's for a dispatcher, otherwise
 * the user's. They lead the query's order, so the clock needs no new query.
 */
export function useTicketsAtRisk(): RecordList<Ticket> {
  const {id} = useCurrentUser();
  const assigneeId = usePermission('assignTickets') ? undefined : id;
  const tickets = useRecords(buildAssignedTicketsQuery(assigneeId));
  const rows = listTicketsAtRisk(tickets.rows, useNow());
  const hasMore = tickets.hasMore && rows.length === tickets.rows.length;
  return {...tickets, rows, hasMore};
}
