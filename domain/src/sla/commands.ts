import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {idSchema} from '../records/fields';
import {slaPolicySchema} from './slaPolicy';

export const slaCommands = {
  setDefaultSlaPolicy: {
    permission: 'manageWorkflow',
    module: 'tickets',
    payloadSchema: z.object({slaPolicy: slaPolicySchema.nullable()}),
  },
  /** For a response outside the app, such as a phone call. */
  recordTicketResponse: {
    permission: 'workTickets',
    module: 'tickets',
    payloadSchema: z.object({id: idSchema}),
  },
} satisfies Record<string, CommandDefinition>;
