import {defineQuery} from '../queries/queryDefinition';

const dueFirst = {
  equalityFields: [],
  hasRange: true,
  orderBy: [{field: 'nextAttemptAt', direction: 'asc'}],
} as const;

export const outboxQueries = {
  outboxMails: defineQuery({collection: 'outboxMails', ...dueFirst}),
  outboxTicketMails: defineQuery({
    collection: 'outboxTicketMails',
    ...dueFirst,
  }),
};
