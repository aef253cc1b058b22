import {defineQuery} from '../queries/queryDefinition';

const byName = [{field: 'sortName', direction: 'asc'}] as const;

export const customerQueries = {
  customers: defineQuery({
    collection: 'customers',
    equalityFields: ['type', 'isArchived'],
    containsField: 'searchTokens',
    orderBy: byName,
  }),
  customersByMailDomain: defineQuery({
    collection: 'customers',
    equalityFields: [],
    containsField: 'mailDomains',
    orderBy: [],
  }),
  customersByNumber: defineQuery({
    collection: 'customers',
    equalityFields: ['number'],
    orderBy: [],
  }),
  contactSearch: defineQuery({
    collection: 'contacts',
    equalityFields: [],
    containsField: 'searchTokens',
    orderBy: byName,
  }),
  ticketsByContact: defineQuery({
    collection: 'tickets',
    equalityFields: ['contactId'],
    orderBy: [],
  }),
  contacts: defineQuery({
    collection: 'contacts',
    equalityFields: ['customerId', 'email', 'isArchived'],
    orderBy: byName,
  }),
};
