import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {buildFieldUpdateSchema} from '../commands/fieldUpdate';
import {idSchema, NO_DEPARTMENT} from '../records/fields';
import {departmentFieldsSchema} from './department';
import {invitationFieldsSchema} from './invitation';
import {profileFieldsSchema, userFieldsSchema} from './user';

const userAccess = {
  permission: 'manageUsers',
  module: 'administration',
} as const;
const departmentAccess = {
  permission: 'manageDepartments',
  module: 'administration',
} as const;
const profileAccess = {
  permission: 'editProfile',
  module: 'administration',
} as const;

const referenceSchema = z.object({id: idSchema});

/** The commands that take access away also work while the tenant is read-only. */
export const organisationCommands = {
  inviteUser: {
    ...userAccess,
    payloadSchema: invitationFieldsSchema.extend({id: idSchema}),
  },
  resendInvitation: {...userAccess, payloadSchema: referenceSchema},
  withdrawInvitation: {
    ...userAccess,
    isAllowedWhileReadOnly: true,
    payloadSchema: referenceSchema,
  },
  updateUser: {
    ...userAccess,
    payloadSchema: buildFieldUpdateSchema(userFieldsSchema),
  },
  deactivateUser: {
    ...userAccess,
    isAllowedWhileReadOnly: true,
    payloadSchema: referenceSchema.extend({successorId: idSchema.nullable()}),
  },
  reactivateUser: {...userAccess, payloadSchema: referenceSchema},
  revokeUserSessions: {
    ...userAccess,
    isAllowedWhileReadOnly: true,
    payloadSchema: referenceSchema,
  },
  updateProfile: {...profileAccess, payloadSchema: profileFieldsSchema},
  revokeOwnSessions: {
    ...profileAccess,
    isAllowedWhileReadOnly: true,
    payloadSchema: z.object({}),
  },
  createDepartment: {
    ...departmentAccess,
    payloadSchema: departmentFieldsSchema.extend({
      id: idSchema.refine(id => id !== NO_DEPARTMENT),
    }),
  },
  updateDepartment: {
    ...departmentAccess,
    payloadSchema: buildFieldUpdateSchema(departmentFieldsSchema),
  },
  deleteDepartment: {...departmentAccess, payloadSchema: referenceSchema},
} satisfies Record<string, CommandDefinition>;
