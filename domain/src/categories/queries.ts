import {defineQuery} from '../queries/queryDefinition';

export const categoryQueries = {
  categories: defineQuery({
    collection: 'ticketCategories',
    equalityFields: [],
    orderBy: [{field: 'name', direction: 'asc'}],
  }),
  tickets: defineQuery({
    collection: 'tickets',
    equalityFields: ['categoryId'],
    orderBy: [],
  }),
};
