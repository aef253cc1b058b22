import {defineQuery} from '../queries/queryDefinition';

const newestFirst = [{field: 'createdAt', direction: 'desc'}] as const;

export const ticketQueries = {
  tickets: defineQuery({
    collection: 'tickets',
    equalityFields: [
      'isClosed',
      'statusId',
      'priority',
      'assigneeId',
      'customerId',
      'hasFollowUp',
      'isSpam',
    ],
    orderBy: newestFirst,
  }),
  ticketSearch: defineQuery({
    collection: 'tickets',
    equalityFields: [],
    containsField: 'searchTokens',
    orderBy: newestFirst,
  }),
  ticketsByCreation: defineQuery({
    collection: 'tickets',
    equalityFields: ['isSpam'],
    hasRange: true,
    orderBy: newestFirst,
  }),
  ticketsByUrgency: defineQuery({
    collection: 'tickets',
    equalityFields: ['isClosed', 'assigneeId'],
    sumField: 'estimatedMinutes',
    orderBy: [
      {field: 'slaRiskAt', direction: 'asc'},
      {field: 'priorityRank', direction: 'desc'},
      {field: 'createdAt', direction: 'asc'},
    ],
  }),
  ticketsByNumber: defineQuery({
    collection: 'tickets',
    equalityFields: ['number'],
    orderBy: [],
  }),
  entries: defineQuery({
    collection: 'ticketEntries',
    equalityFields: ['ticketId'],
    orderBy: newestFirst,
  }),
};
