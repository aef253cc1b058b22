import {defineQuery} from '../queries/queryDefinition';

export const notificationQueries = {
  inbox: defineQuery({
    collection: 'notifications',
    equalityFields: ['isRead'],
    hasRange: true,
    orderBy: [{field: 'createdAt', direction: 'desc'}],
  }),
  bySubject: defineQuery({
    collection: 'notifications',
    equalityFields: ['ticketId', 'customerId'],
    orderBy: [],
  }),
};
