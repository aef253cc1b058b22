import {buildQuery, portalQueries, type RecordQuery} from '@servitakt/domain';

export const RECENT_CALLBACKS_QUERY = buildQuery(portalQueries.callbacks, {
  pageSize: 3,
});

export function buildTicketsQuery(
  isClosed: boolean,
): RecordQuery<'portalTickets'> {
  return buildQuery(portalQueries.tickets, {equals: {isClosed}});
}

export function buildMessagesQuery(
  ticketId: string,
): RecordQuery<'portalMessages'> {
  return buildQuery(portalQueries.messages, {equals: {ticketId}});
}
