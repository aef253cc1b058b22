import type {CollectionDefinition} from '../records/collectionDefinition';
import {notificationSchema} from './notification';
import {notificationSettingsSchema} from './settings';

export const notificationCollections = {
  notifications: {
    schema: notificationSchema,
    readableBy: 'owner',
    isDepartmentScoped: true,
    isOwnerUpdatable: true,
    isUnaudited: true,
    ttlField: 'expiresAt',
    unindexedFields: ['content'],
  },
  notificationSettings: {
    schema: notificationSettingsSchema,
    readableBy: 'owner',
    isOwnerWritable: true,
    isUnaudited: true,
    unindexedFields: ['device', 'mail'],
  },
} satisfies Record<string, CollectionDefinition>;
