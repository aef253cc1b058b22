import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {buildFieldUpdateSchema} from '../commands/fieldUpdate';
import {idSchema} from '../records/fields';
import {triageFieldsSchema} from './triageFields';

const access = {permission: 'workTickets', module: 'tickets'} as const;

export const triageCommands = {
  mergeTicket: {
    ...access,
    payloadSchema: z.object({id: idSchema, mergedIntoId: idSchema}),
  },
  setTicketSpam: {
    ...access,
    payloadSchema: z.object({id: idSchema, isSpam: z.boolean()}),
  },
  setTicketFollowUp: {
    ...access,
    payloadSchema: buildFieldUpdateSchema(
      triageFieldsSchema.pick({followUpDay: true}),
    ),
  },
} satisfies Record<string, CommandDefinition>;
