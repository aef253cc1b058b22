import {buildQuery, historyQueries, type RecordQuery} from '@servitakt/domain';
import {buildTicketsQuery} from '@app/features/tickets';

const PAGE_SIZE = 25;

export function buildHistoryQuery(
  customerId: string,
): RecordQuery<'customerEvents'> {
  return buildQuery(historyQueries.events, {
    equals: {customerId},
    pageSize: PAGE_SIZE,
  });
}

export function buildCustomerTicketsQuery(
  customerId: string,
  isClosed: boolean,
): RecordQuery<'tickets'> {
  return buildTicketsQuery({customerId, isClosed}, PAGE_SIZE);
}
