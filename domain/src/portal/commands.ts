import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {idSchema} from '../records/fields';
import {messagePayloadSchema} from '../tickets/ticketEntry';
import {ratingFieldsSchema} from './rating';
import {callbackRequestSchema, ticketRequestSchema} from './requests';

const staffAccess = {
  permission: 'managePortalAccess',
  module: 'portal',
  payloadSchema: z.object({contactId: idSchema}),
} as const;
const portalAccess = {permission: 'accessPortal', module: 'portal'} as const;

/** A portal user's payload names no customer: the server takes it from the caller. */
export const portalCommands = {
  inviteToPortal: staffAccess,
  revokePortalAccess: {...staffAccess, isAllowedWhileReadOnly: true},
  createPortalTicket: {
    ...portalAccess,
    payloadSchema: ticketRequestSchema.extend({id: idSchema}),
  },
  addPortalMessage: {...portalAccess, payloadSchema: messagePayloadSchema},
  rateTicket: {
    ...portalAccess,
    payloadSchema: ratingFieldsSchema.extend({id: idSchema}),
  },
  requestCallback: {
    ...portalAccess,
    payloadSchema: callbackRequestSchema.extend({id: idSchema}),
  },
} satisfies Record<string, CommandDefinition>;
