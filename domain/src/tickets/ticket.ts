import {z} from 'zod';
import {ratingSchema} from '../portal/rating';
import {
  customerScopeSchema,
  idSchema,
  instantSchema,
  nameSchema,
  recordSchema,
  textSchema,
} from '../records/fields';
import {slaFieldsSchema} from '../sla/ticketSla';
import {triageFieldsSchema} from '../triage/triageFields';

export const DEFAULT_ESTIMATED_MINUTES = 60;

/** In ascending order of urgency. */
export const prioritySchema = z.enum(['low', 'normal', 'high', 'critical']);
export type Priority = z.infer<typeof prioritySchema>;

/** The fields that a user edits. */
export const ticketFieldsSchema = z.object({
  title: nameSchema,
  description: textSchema,
  customerId: idSchema.nullable(),
  contactId: idSchema.nullable(),
  categoryId: idSchema.nullable(),
  priority: prioritySchema,
  assigneeId: idSchema.nullable(),
  estimatedMinutes: z.number().int().min(1).max(60_000),
});
export type TicketFields = z.infer<typeof ticketFieldsSchema>;

export const ticketSchema = recordSchema.extend({
  ...ticketFieldsSchema.shape,
  ...customerScopeSchema.shape,
  ...slaFieldsSchema.shape,
  ...triageFieldsSchema.shape,
  /** Null while the creating command waits on the phone. */
  number: z.number().int().nullable(),
  source: z.enum(['manual', 'mail', 'portal', 'call', 'recurring']),
  /** The sender of the mail that created the ticket. */
  requesterEmail: z.string().nullable(),
  /** The ticket has left a customer, so being its requester no longer makes an address count as the customer. */
  hasFormerCustomer: z.boolean().optional(),
  statusId: idSchema,
  isClosed: z.boolean(),
  closedAt: instantSchema.nullable(),
  customerName: z.string().nullable(),
  contactName: z.string().nullable(),
  categoryName: z.string().nullable(),
  /** The skills of the category. */
  requiredSkills: z.array(z.string()),
  assigneeName: z.string().nullable(),
  /** Given once by a portal user. Null after the ticket has left that user's customer. */
  rating: ratingSchema.nullish(),
  /** The index of `priority`, for sorting. */
  priorityRank: z.number().int(),
  searchTokens: z.array(z.string()),
});
export type Ticket = z.infer<typeof ticketSchema>;
