import {buildQuery, customerQueries, type RecordQuery} from '@servitakt/domain';

export function buildCustomersQuery(token?: string): RecordQuery<'customers'> {
  return buildQuery(customerQueries.customers, {contains: token});
}

export const ALL_CUSTOMERS_QUERY = buildCustomersQuery();

export function buildContactsQuery(
  customerId: string,
): RecordQuery<'contacts'> {
  return buildQuery(customerQueries.contacts, {equals: {customerId}});
}
