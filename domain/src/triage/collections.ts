import type {CollectionDefinition} from '../records/collectionDefinition';
import {followUpReminderSchema} from './followUp';
import {savedFilterSchema} from './savedFilter';

export const triageCollections = {
  followUpReminders: {
    schema: followUpReminderSchema,
    readableBy: 'server',
    isTopLevel: true,
    isUnaudited: true,
  },
  savedFilters: {
    schema: savedFilterSchema,
    readableBy: 'owner',
    isOwnerWritable: true,
    isUnaudited: true,
    unindexedFields: ['filter'],
  },
} satisfies Record<string, CollectionDefinition>;
