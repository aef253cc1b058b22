import {defineQuery} from '../queries/queryDefinition';

const newestFirst = [{field: 'createdAt', direction: 'desc'}] as const;

export const portalQueries = {
  accesses: defineQuery({
    collection: 'portalAccesses',
    equalityFields: ['customerId', 'userId'],
    orderBy: [],
  }),
  tickets: defineQuery({
    collection: 'portalTickets',
    equalityFields: ['isClosed'],
    orderBy: newestFirst,
  }),
  messages: defineQuery({
    collection: 'portalMessages',
    equalityFields: ['ticketId'],
    orderBy: newestFirst,
  }),
  callbacks: defineQuery({
    collection: 'portalCallbacks',
    equalityFields: [],
    orderBy: newestFirst,
  }),
};
