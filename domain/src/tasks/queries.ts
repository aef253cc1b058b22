import {defineQuery} from '../queries/queryDefinition';

export const taskQueries = {
  tasks: defineQuery({
    collection: 'tasks',
    equalityFields: ['ticketId'],
    orderBy: [{field: 'createdAt', direction: 'asc'}],
  }),
  checklist: defineQuery({
    collection: 'checklistItems',
    equalityFields: ['taskId'],
    orderBy: [{field: 'order', direction: 'asc'}],
  }),
  itemsByTicket: defineQuery({
    collection: 'checklistItems',
    equalityFields: ['ticketId'],
    orderBy: [],
  }),
};
