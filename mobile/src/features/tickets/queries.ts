import {
  buildQuery,
  getDayRange,
  ticketQueries,
  type CalendarDay,
  type RecordQuery,
  type TicketFilter,
} from '@servitakt/domain';
import {OPEN_FILTER} from './ticketFilter';

const SHORT_PAGE_SIZE = 25;

/** Excludes spam, unless `filter` asks for it. */
export function buildTicketsQuery(
  filter: TicketFilter,
  pageSize?: number,
): RecordQuery<'tickets'> {
  return buildQuery(ticketQueries.tickets, {
    equals: {...filter, isSpam: filter.isSpam ?? false},
    pageSize,
  });
}

export const OPEN_TICKETS_QUERY = buildTicketsQuery(OPEN_FILTER);

export function buildTicketSearchQuery(token: string): RecordQuery<'tickets'> {
  return buildQuery(ticketQueries.ticketSearch, {contains: token});
}

/** The open tickets of one user, or of all without `assigneeId`: first by SLA risk, then by priority. */
export function buildAssignedTicketsQuery(
  assigneeId: string | undefined,
): RecordQuery<'tickets'> {
  return buildQuery(ticketQueries.ticketsByUrgency, {
    equals: {isClosed: false, assigneeId},
    pageSize: SHORT_PAGE_SIZE,
  });
}

export function buildTicketsOfDayQuery(
  day: CalendarDay,
): RecordQuery<'tickets'> {
  return buildQuery(ticketQueries.ticketsByCreation, {
    equals: {isSpam: false},
    range: getDayRange(day),
  });
}

export function buildThreadQuery(
  ticketId: string,
): RecordQuery<'ticketEntries'> {
  return buildQuery(ticketQueries.entries, {
    equals: {ticketId},
    pageSize: SHORT_PAGE_SIZE,
  });
}
