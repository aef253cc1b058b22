import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {idSchema} from '../records/fields';

export const dispatchCommands = {
  dispatchTicket: {
    permission: 'workTickets',
    module: 'dispatch',
    payloadSchema: z.object({
      id: idSchema,
      /** The assignee that the user saw. If it has changed since, that change wins. */
      baseAssigneeId: idSchema.nullable(),
    }),
  },
  setIncomingDispatch: {
    permission: 'manageWorkflow',
    module: 'dispatch',
    payloadSchema: z.object({dispatchesIncomingTickets: z.boolean()}),
  },
} satisfies Record<string, CommandDefinition>;
