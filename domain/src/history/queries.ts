import {defineQuery} from '../queries/queryDefinition';

export const historyQueries = {
  events: defineQuery({
    collection: 'customerEvents',
    equalityFields: ['customerId'],
    orderBy: [{field: 'createdAt', direction: 'desc'}],
  }),
  eventsByRecord: defineQuery({
    collection: 'customerEvents',
    equalityFields: ['subjectId', 'ticketId'],
    orderBy: [],
  }),
};
