import {defineQuery} from '../queries/queryDefinition';

const byName = [{field: 'sortName', direction: 'asc'}] as const;

export const customerQueries = {
  customers: defineQuery({
    collection: 'customers',
    equalityFields: ['type'],
    containsField: 'searchTokens',
    orderBy: byName,
  }),
  customersByMailDomain: defineQuery({
    collection: 'customers',
    equalityFields: [],
    containsField: 'mailDomains',
    orderBy: [],
  }),
  contacts: defineQuery({
    collection: 'contacts',
    equalityFields: ['customerId', 'email'],
    orderBy: byName,
  }),
};
