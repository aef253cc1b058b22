import {defineQuery} from '../queries/queryDefinition';

export const organisationQueries = {
  users: defineQuery({
    collection: 'users',
    equalityFields: ['active'],
    orderBy: [{field: 'name', direction: 'asc'}],
  }),
  departments: defineQuery({
    collection: 'departments',
    equalityFields: [],
    orderBy: [{field: 'name', direction: 'asc'}],
  }),
};
