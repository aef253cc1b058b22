import {defineQuery} from '../queries/queryDefinition';

export const outboxQueries = {
  dueMails: defineQuery({
    collection: 'outboxMails',
    equalityFields: [],
    hasRange: true,
    orderBy: [{field: 'nextAttemptAt', direction: 'asc'}],
  }),
};
