import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {buildFieldUpdateSchema} from '../commands/fieldUpdate';
import {idSchema} from '../records/fields';
import {MAX_STATUS_COUNT, statusFieldsSchema} from './editWorkflow';

const access = {
  permission: 'manageWorkflow',
  module: 'administration',
} as const;

const statusOrderSchema = z.array(idSchema).max(MAX_STATUS_COUNT);

export const workflowCommands = {
  createWorkflowStatus: {
    ...access,
    payloadSchema: statusFieldsSchema.extend({id: idSchema}),
  },
  updateWorkflowStatus: {
    ...access,
    payloadSchema: buildFieldUpdateSchema(statusFieldsSchema),
  },
  reorderWorkflowStatuses: {
    ...access,
    payloadSchema: z
      .object({statusIds: statusOrderSchema, baseStatusIds: statusOrderSchema})
      .refine(
        ({statusIds, baseStatusIds}) =>
          statusIds.length === baseStatusIds.length &&
          baseStatusIds.every(id => statusIds.includes(id)),
        {path: ['statusIds']},
      ),
  },
  deleteWorkflowStatus: {
    ...access,
    payloadSchema: z
      .object({id: idSchema, targetStatusId: idSchema})
      .refine(({id, targetStatusId}) => id !== targetStatusId, {
        path: ['targetStatusId'],
      }),
  },
} satisfies Record<string, CommandDefinition>;
