import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {buildFieldUpdateSchema} from '../commands/fieldUpdate';
import {idSchema, nameSchema} from '../records/fields';
import {
  checklistItemFieldsSchema,
  MAX_CHECKLIST_ITEM_COUNT,
  taskFieldsSchema,
} from './task';

const access = {permission: 'workTickets', module: 'tickets'} as const;

const referenceSchema = z.object({id: idSchema});

export const taskCommands = {
  createTask: {
    ...access,
    payloadSchema: referenceSchema.extend({
      ticketId: idSchema,
      title: nameSchema,
    }),
  },
  updateTask: {
    ...access,
    payloadSchema: buildFieldUpdateSchema(taskFieldsSchema),
  },
  deleteTask: {...access, payloadSchema: referenceSchema},
  createChecklistItem: {
    ...access,
    payloadSchema: referenceSchema.extend({taskId: idSchema, text: nameSchema}),
  },
  updateChecklistItem: {
    ...access,
    payloadSchema: buildFieldUpdateSchema(checklistItemFieldsSchema),
  },
  deleteChecklistItem: {...access, payloadSchema: referenceSchema},
  reorderChecklist: {
    ...access,
    payloadSchema: z.object({
      taskId: idSchema,
      itemIds: z.array(idSchema).max(MAX_CHECKLIST_ITEM_COUNT),
    }),
  },
} satisfies Record<string, CommandDefinition>;
