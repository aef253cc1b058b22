import type {CollectionDefinition} from '../records/collectionDefinition';
import {acknowledgementCountSchema} from './acknowledgement';
import {knownMailSchema} from './knownMail';
import {
  mailboxSchema,
  mailboxSecretSchema,
  mailboxStateSchema,
} from './mailbox';
import {cannedReplySchema, mailSignatureSchema} from './replyTexts';

export const mailCollections = {
  mailboxes: {schema: mailboxSchema, readableBy: 'workTickets'},
  mailboxStates: {schema: mailboxStateSchema, readableBy: 'manageMailboxes'},
  mailboxSecrets: {
    schema: mailboxSecretSchema,
    readableBy: 'server',
    isSecret: true,
    unindexedFields: ['passwordCipher'],
  },
  knownMails: {
    schema: knownMailSchema,
    readableBy: 'server',
    isUnaudited: true,
  },
  acknowledgementCounts: {
    schema: acknowledgementCountSchema,
    readableBy: 'server',
    isUnaudited: true,
    ttlField: 'expiresAt',
  },
  cannedReplies: {
    schema: cannedReplySchema,
    readableBy: 'workTickets',
    unindexedFields: ['body'],
  },
  mailSignatures: {
    schema: mailSignatureSchema,
    readableBy: 'owner',
    isOwnerWritable: true,
    unindexedFields: ['signature'],
  },
} satisfies Record<string, CollectionDefinition>;
