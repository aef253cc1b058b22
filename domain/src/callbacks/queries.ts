import {defineQuery} from '../queries/queryDefinition';

export const callbackQueries = {
  byDueTime: defineQuery({
    collection: 'callbacks',
    equalityFields: ['done'],
    orderBy: [{field: 'dueAt', direction: 'asc'}],
  }),
  byCompletion: defineQuery({
    collection: 'callbacks',
    equalityFields: ['done'],
    orderBy: [{field: 'doneAt', direction: 'desc'}],
  }),
  byCustomer: defineQuery({
    collection: 'callbacks',
    equalityFields: ['customerId'],
    orderBy: [],
  }),
};
