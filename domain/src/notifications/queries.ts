import {defineQuery} from '../queries/queryDefinition';

export const notificationQueries = {
  inbox: defineQuery({
    collection: 'notifications',
    equalityFields: ['isRead'],
    hasRange: true,
    orderBy: [{field: 'createdAt', direction: 'desc'}],
  }),
  byTicket: defineQuery({
    collection: 'notifications',
    equalityFields: ['ticketId'],
    orderBy: [],
  }),
};
