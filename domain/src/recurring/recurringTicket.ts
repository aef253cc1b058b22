import {z} from 'zod';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {
  customerScopeSchema,
  instantSchema,
  nameSchema,
  recordSchema,
} from '../records/fields';
import {MAX_CHECKLIST_ITEM_COUNT} from '../tasks/task';
import {ticketFieldsSchema} from '../tickets/ticket';
import {intervalSchema} from './schedule';

export const recurringTicketFieldsSchema = ticketFieldsSchema
  .pick({
    title: true,
    description: true,
    customerId: true,
    categoryId: true,
    priority: true,
    assigneeId: true,
  })
  .extend({
    interval: intervalSchema,
    startDay: z.iso.date(),
    checklist: z.array(nameSchema).max(MAX_CHECKLIST_ITEM_COUNT),
    isPaused: z.boolean(),
  });
export type RecurringTicketFields = z.infer<typeof recurringTicketFieldsSchema>;

/** The template from which a job creates one ticket per occurrence. */
const recurringTicketSchema = recordSchema.extend({
  ...recurringTicketFieldsSchema.shape,
  ...customerScopeSchema.shape,
  /** The first occurrence that the job has not processed. */
  nextDay: z.iso.date().nullable(),
  nextRunAt: instantSchema.nullable(),
});
export type RecurringTicket = z.infer<typeof recurringTicketSchema>;

export const recurringCollections = {
  recurringTickets: {
    schema: recurringTicketSchema,
    readableBy: 'workTickets',
    isDepartmentScoped: true,
    unindexedFields: ['description', 'checklist'],
    crossTenantField: 'nextRunAt',
  },
} satisfies Record<string, CollectionDefinition>;
