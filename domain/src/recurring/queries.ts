import {defineQuery} from '../queries/queryDefinition';

export const recurringQueries = {
  recurringTickets: defineQuery({
    collection: 'recurringTickets',
    equalityFields: [],
    orderBy: [{field: 'title', direction: 'asc'}],
  }),
};
