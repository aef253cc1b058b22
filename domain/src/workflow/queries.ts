import {defineQuery} from '../queries/queryDefinition';

export const workflowQueries = {
  statuses: defineQuery({
    collection: 'workflowStatuses',
    equalityFields: [],
    orderBy: [{field: 'order', direction: 'asc'}],
  }),
};
