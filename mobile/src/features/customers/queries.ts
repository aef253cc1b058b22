import {
  buildQuery,
  customerQueries,
  parseSearchText,
  type Customer,
  type RecordQuery,
} from '@servitakt/domain';

export type CustomerFilter = Partial<Pick<Customer, 'type' | 'isArchived'>>;

const MIN_SUGGESTION_TOKEN_LENGTH = 4;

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

/** Finds a customer whose name contains the last word of the domain's name, such as `berger` in `kanzlei-berger.de`. */
export function buildNameSuggestionQuery(
  mailDomain: string,
): RecordQuery<'customers'> | null {
  const token = parseSearchText(mailDomain).at(-2);
  return token && token.length >= MIN_SUGGESTION_TOKEN_LENGTH
    ? {...buildCustomersQuery(ACTIVE_CUSTOMER_FILTER, token), pageSize: 1}
    : null;
}

export function buildContactsQuery(
  customerId: string,
  isArchived = false,
): RecordQuery<'contacts'> {
  return buildQuery(customerQueries.contacts, {
    equals: {customerId, isArchived},
  });
}
