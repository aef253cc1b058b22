import {defineQuery} from '../queries/queryDefinition';

export const mailQueries = {
  mailboxes: defineQuery({
    collection: 'mailboxes',
    equalityFields: [],
    orderBy: [{field: 'email', direction: 'asc'}],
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
