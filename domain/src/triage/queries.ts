import {defineQuery} from '../queries/queryDefinition';

export const triageQueries = {
  dueReminders: defineQuery({
    collection: 'followUpReminders',
    equalityFields: [],
    hasRange: true,
    orderBy: [{field: 'remindAt', direction: 'asc'}],
  }),
  savedFilters: defineQuery({
    collection: 'savedFilters',
    equalityFields: ['isDeleted'],
    orderBy: [{field: 'createdAt', direction: 'asc'}],
  }),
  knownMailsByTicket: defineQuery({
    collection: 'knownMails',
    equalityFields: ['ticketId'],
    orderBy: [],
  }),
};
