import {
  buildQuery,
  customerQueries,
  type Customer,
  type RecordQuery,
} from '@servitakt/domain';

export type CustomerFilter = Partial<Pick<Customer, 'type' | 'isArchived'>>;

export const ACTIVE_CUSTOMER_FILTER: CustomerFilter = {isArchived: false};

export function buildCustomersQuery(
  filter: CustomerFilter,
  token?: string,
): RecordQuery<'customers'> {
  return buildQuery(customerQueries.customers, {
    equals: filter,
    contains: token,
  });
}

export const ALL_CUSTOMERS_QUERY = buildCustomersQuery(ACTIVE_CUSTOMER_FILTER);

export function buildMailDomainQuery(
  mailDomain: string,
): RecordQuery<'customers'> {
  return buildQuery(customerQueries.customersByMailDomain, {
    contains: mailDomain,
  });
}

export function buildContactsQuery(
  customerId: string,
  isArchived = false,
): RecordQuery<'contacts'> {
  return buildQuery(customerQueries.contacts, {
    equals: {customerId, isArchived},
  });
}
