import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {buildFieldUpdateSchema} from '../commands/fieldUpdate';
import {idSchema} from '../records/fields';
import {categoryFieldsSchema} from './category';

const access = {
  permission: 'manageWorkflow',
  module: 'administration',
} as const;

export const categoryCommands = {
  createTicketCategory: {
    ...access,
    payloadSchema: categoryFieldsSchema.extend({id: idSchema}),
  },
  updateTicketCategory: {
    ...access,
    payloadSchema: buildFieldUpdateSchema(categoryFieldsSchema),
  },
  deleteTicketCategory: {...access, payloadSchema: z.object({id: idSchema})},
} satisfies Record<string, CommandDefinition>;
