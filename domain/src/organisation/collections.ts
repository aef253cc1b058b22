import type {CollectionDefinition} from '../records/collectionDefinition';
import {departmentSchema} from './department';
import {invitationAddressSchema, invitationSchema} from './invitation';
import {preferencesSchema} from './preferences';
import {accountSchema, userSchema} from './user';

export const organisationCollections = {
  accounts: {schema: accountSchema, readableBy: 'server', isTopLevel: true},
  users: {
    schema: userSchema,
    readableBy: 'readOrganisation',
    hasPortalUsers: true,
  },
  departments: {schema: departmentSchema, readableBy: 'readOrganisation'},
  invitations: {schema: invitationSchema, readableBy: 'manageUsers'},
  invitationAddresses: {
    schema: invitationAddressSchema,
    readableBy: 'server',
    isTopLevel: true,
    isUnaudited: true,
  },
  preferences: {
    schema: preferencesSchema,
    readableBy: 'owner',
    isOwnerWritable: true,
  },
} satisfies Record<string, CollectionDefinition>;
