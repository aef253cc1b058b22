import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {buildFieldUpdateSchema} from '../commands/fieldUpdate';
import {idSchema} from '../records/fields';
import {ticketCommands} from '../tickets/commands';
import {callbackFieldsSchema} from './callback';

const access = {permission: 'workCallbacks', module: 'callbacks'} as const;

export const callbackCommands = {
  createCallback: {
    ...access,
    payloadSchema: callbackFieldsSchema.extend({id: idSchema}),
  },
  updateCallback: {
    ...access,
    payloadSchema: buildFieldUpdateSchema(callbackFieldsSchema),
  },
  setCallbackDone: {
    ...access,
    payloadSchema: z.object({id: idSchema, done: z.boolean()}),
  },
  /** `id` is the id of the new ticket. */
  convertCallback: {
    ...access,
    payloadSchema: ticketCommands.createTicket.payloadSchema.extend({
      callbackId: idSchema,
    }),
  },
} satisfies Record<string, CommandDefinition>;
