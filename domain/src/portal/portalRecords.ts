import {z} from 'zod';
import {attachmentInfoSchema} from '../attachments/attachment';
import {idSchema, instantSchema, recordSchema} from '../records/fields';
import {ratingSchema} from './rating';

/** Has the tenant's `id`. */
export const portalTenantSchema = recordSchema.extend({
  name: z.string(),
  isReadOnly: z.boolean(),
});
export type PortalTenant = z.infer<typeof portalTenantSchema>;

export const portalTicketSchema = recordSchema.extend({
  customerId: idSchema,
  /** Null while the creating command waits on the phone. */
  number: z.number().int().nullable(),
  title: z.string(),
  contactName: z.string().nullable(),
  /** Replaces the workflow status, whose name is internal. */
  stage: z.enum(['received', 'inProgress', 'closed']),
  isClosed: z.boolean(),
  rating: ratingSchema.nullable(),
});
export type PortalTicket = z.infer<typeof portalTicketSchema>;

export const portalMessageSchema = recordSchema.extend({
  customerId: idSchema,
  ticketId: idSchema,
  authorName: z.string().nullable(),
  isFromStaff: z.boolean(),
  body: z.string(),
  attachments: z.array(attachmentInfoSchema),
});
export type PortalMessage = z.infer<typeof portalMessageSchema>;

export const portalCallbackSchema = recordSchema.extend({
  customerId: idSchema,
  name: z.string().nullable(),
  phone: z.string(),
  topic: z.string(),
  doneAt: instantSchema.nullable(),
});
export type PortalCallback = z.infer<typeof portalCallbackSchema>;
