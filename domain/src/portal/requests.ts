import {z} from 'zod';
import {uploadedFilesSchema} from '../attachments/attachment';
import {assertRule} from '../commands/failure';
import {nameSchema, phoneSchema, textSchema} from '../records/fields';
import type {PortalTicket} from './portalRecords';

/** `body` and `attachments` become the ticket's first message. */
export const ticketRequestSchema = z.object({
  title: nameSchema,
  body: textSchema.min(1),
  attachments: uploadedFilesSchema,
});
export type TicketRequest = z.infer<typeof ticketRequestSchema>;

export const callbackRequestSchema = z.object({
  phone: phoneSchema,
  topic: z.string().trim().max(2000),
});
export type CallbackRequest = z.infer<typeof callbackRequestSchema>;

export function assertRatable({
  isClosed,
  rating,
}: Pick<PortalTicket, 'isClosed'> &
  Partial<Pick<PortalTicket, 'rating'>>): void {
  assertRule('ticketAlreadyRated', !rating);
  assertRule('ticketNotClosed', isClosed);
}
