import {defineQuery} from '../queries/queryDefinition';

export const auditQueries = {
  entries: defineQuery({
    collection: 'auditEntries',
    equalityFields: ['isDerived', 'userId', 'entity', 'entityId'],
    hasRange: true,
    orderBy: [{field: 'at', direction: 'desc'}],
  }),
  transactionEntries: defineQuery({
    collection: 'auditEntries',
    equalityFields: ['transactionId'],
    orderBy: [],
  }),
};
