import {z} from 'zod';
import {
  customerScopeSchema,
  idSchema,
  instantSchema,
  recordSchema,
} from '../records/fields';
import {slaClockNameSchema} from '../sla/ticketSla';

export const NOTIFICATION_RETENTION_DAYS = 60;

const ticketLabelShape = {
  ticketNumber: z.number().int().nullable(),
  ticketTitle: z.string(),
};

/** What happened, as values. The app and the alert mail word it in the recipient's language. */
const notificationContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('ticketAssigned'),
    ...ticketLabelShape,
    /** Null if no person made the assignment. */
    authorName: z.string().nullable(),
  }),
  z.object({
    kind: z.literal('customerReplied'),
    ...ticketLabelShape,
    authorName: z.string(),
  }),
  z.object({kind: z.literal('mailBounced'), ...ticketLabelShape}),
  z.object({kind: z.literal('followUpDue'), ...ticketLabelShape}),
  z.object({
    kind: z.literal('noteAdded'),
    ...ticketLabelShape,
    authorName: z.string(),
  }),
  z.object({
    kind: z.literal('slaBreached'),
    ...ticketLabelShape,
    clock: slaClockNameSchema,
  }),
  z.object({kind: z.literal('dispatchFailed'), ...ticketLabelShape}),
  z.object({kind: z.literal('ticketUnassigned'), ...ticketLabelShape}),
  z.object({kind: z.literal('trialEnding'), trialEndsAt: instantSchema}),
  z.object({
    kind: z.literal('callbackRequested'),
    authorName: z.string(),
    customerName: z.string(),
  }),
  z.object({kind: z.literal('trialEnded')}),
]);
export type NotificationContent = z.infer<typeof notificationContentSchema>;
export type NotificationKind = NotificationContent['kind'];

export const notificationSchema = recordSchema.extend({
  ownerId: idSchema,
  ...customerScopeSchema.shape,
  /** The ticket whose customer and department the notification follows. */
  ticketId: idSchema.nullable(),
  content: notificationContentSchema,
  /** The only field that the owner writes. */
  isRead: z.boolean(),
  expiresAt: instantSchema,
});
export type UserNotification = z.infer<typeof notificationSchema>;

/** Returns the deep link of the notification's subject, without the scheme. */
export function getNotificationPath({
  content,
  ticketId,
}: Pick<UserNotification, 'content' | 'ticketId'>): string {
  switch (content.kind) {
    case 'ticketAssigned':
    case 'customerReplied':
    case 'mailBounced':
    case 'followUpDue':
    case 'noteAdded':
    case 'slaBreached':
    case 'dispatchFailed':
    case 'ticketUnassigned':
      return `tickets/${ticketId}`;
    case 'trialEnding':
    case 'trialEnded':
      return 'settings/plan';
    case 'callbackRequested':
      return 'callbacks';
  }
}

export function getTicketLabel({
  ticketNumber,
  ticketTitle,
}: {
  ticketNumber: number | null;
  ticketTitle: string;
}): string {
  return ticketNumber === null
    ? ticketTitle
    : `#${ticketNumber} · ${ticketTitle}`;
}
