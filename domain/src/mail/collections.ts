import type {CollectionDefinition} from '../records/collectionDefinition';
import {knownMailSchema} from './knownMail';
import {
  mailboxSchema,
  mailboxSecretSchema,
  mailboxStateSchema,
} from './mailbox';

export const mailCollections = {
  mailboxes: {schema: mailboxSchema, readableBy: 'manageMailboxes'},
  mailboxStates: {schema: mailboxStateSchema, readableBy: 'manageMailboxes'},
  mailboxSecrets: {
    schema: mailboxSecretSchema,
    readableBy: 'server',
    isSecret: true,
    unindexedFields: ['passwordCipher'],
  },
  knownMails: {schema: knownMailSchema, readableBy: 'server'},
} satisfies Record<string, CollectionDefinition>;
