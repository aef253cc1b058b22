import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {buildFieldUpdateSchema} from '../commands/fieldUpdate';
import {idSchema} from '../records/fields';
import {recurringTicketFieldsSchema} from './recurringTicket';

const access = {
  permission: 'manageRecurringTickets',
  module: 'tickets',
} as const;

export const recurringCommands = {
  createRecurringTicket: {
    ...access,
    // The id of an occurrence's ticket appends the day to `id`.
    payloadSchema: recurringTicketFieldsSchema.extend({id: idSchema.max(64)}),
  },
  updateRecurringTicket: {
    ...access,
    payloadSchema: buildFieldUpdateSchema(recurringTicketFieldsSchema),
  },
  deleteRecurringTicket: {...access, payloadSchema: z.object({id: idSchema})},
} satisfies Record<string, CommandDefinition>;
