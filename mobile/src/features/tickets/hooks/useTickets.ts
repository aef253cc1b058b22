import type {Ticket, TicketFilter} from '@servitakt/domain';
import {useSearch, type RecordList} from '@app/sync';
import {buildTicketSearchQuery, buildTicketsQuery} from '../queries';
import {getEffectiveFilter} from '../ticketFilter';

/** During a search the server matches the text, and the device applies `filter`. */
export function useTickets(
  filter: TicketFilter,
  searchText: string,
  pageSize?: number,
): RecordList<Ticket> {
  const filterQuery = buildTicketsQuery(
    getEffectiveFilter(filter, searchText),
    pageSize,
  );
  return useSearch(
    searchText,
    token => (token ? buildTicketSearchQuery(token) : filterQuery),
    filterQuery.filters,
  );
}
