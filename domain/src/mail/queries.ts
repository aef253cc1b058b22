import {defineQuery} from '../queries/queryDefinition';

export const mailQueries = {
  mailboxes: defineQuery({
    collection: 'mailboxes',
    equalityFields: [],
    orderBy: [{field: 'email', direction: 'asc'}],
  }),
  cannedReplies: defineQuery({
    collection: 'cannedReplies',
    equalityFields: [],
    orderBy: [{field: 'title', direction: 'asc'}],
  }),
  publicEntries: defineQuery({
    collection: 'ticketEntries',
    equalityFields: ['ticketId', 'isPublic'],
    orderBy: [{field: 'createdAt', direction: 'desc'}],
  }),
  knownMailsByParticipant: defineQuery({
    collection: 'knownMails',
    equalityFields: ['ticketId'],
    containsField: 'participants',
    orderBy: [],
  }),
  usersByEmail: defineQuery({
    collection: 'users',
    equalityFields: ['email'],
    orderBy: [],
  }),
};
