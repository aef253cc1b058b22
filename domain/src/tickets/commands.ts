import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {buildFieldUpdateSchema} from '../commands/fieldUpdate';
import {idSchema} from '../records/fields';
import {ticketFieldsSchema} from './ticket';
import {messagePayloadSchema} from './ticketEntry';

const access = {permission: 'workTickets', module: 'tickets'} as const;

export const ticketCommands = {
  createTicket: {
    ...access,
    payloadSchema: ticketFieldsSchema.extend({
      id: idSchema,
      /** Dispatches a ticket without `assigneeId`, if the plan includes it. */
      isAutoAssigned: z.boolean().optional(),
    }),
  },
  updateTicket: {
    ...access,
    payloadSchema: buildFieldUpdateSchema(ticketFieldsSchema),
  },
  changeTicketStatus: {
    ...access,
    payloadSchema: buildFieldUpdateSchema(z.object({statusId: idSchema})),
  },
  addTicketNote: {
    ...access,
    payloadSchema: messagePayloadSchema,
  },
} satisfies Record<string, CommandDefinition>;
