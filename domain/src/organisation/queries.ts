import {defineQuery} from '../queries/queryDefinition';

const byName = [{field: 'name', direction: 'asc'}] as const;

export const organisationQueries = {
  users: defineQuery({
    collection: 'users',
    equalityFields: ['active', 'customerId'],
    orderBy: byName,
  }),
  departments: defineQuery({
    collection: 'departments',
    equalityFields: [],
    orderBy: byName,
  }),
  invitations: defineQuery({
    collection: 'invitations',
    equalityFields: ['customerId'],
    orderBy: byName,
  }),
  invitationMatches: defineQuery({
    collection: 'invitations',
    equalityFields: ['email', 'departmentId'],
    orderBy: [],
  }),
  invitationAddresses: defineQuery({
    collection: 'invitationAddresses',
    equalityFields: ['email'],
    orderBy: [],
  }),
  accountsByEmail: defineQuery({
    collection: 'accounts',
    equalityFields: ['email'],
    orderBy: [],
  }),
  usersByDepartment: defineQuery({
    collection: 'users',
    equalityFields: ['departmentId'],
    orderBy: [],
  }),
  customersByDepartment: defineQuery({
    collection: 'customers',
    equalityFields: ['departmentId'],
    orderBy: [],
  }),
};
