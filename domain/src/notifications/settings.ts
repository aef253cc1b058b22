import {z} from 'zod';
import {hasPermission, type Permission, type Role} from '../access/permissions';
import {idSchema, instantSchema, recordSchema} from '../records/fields';
import type {NotificationKind, UserNotification} from './notification';

/** The ways to alert a user. The notification centre always lists every kind. */
export type AlertChannel = 'device' | 'mail';

interface KindDefinition {
  /** Only users with this permission receive the kind. */
  permission: Permission;
  isMailedByDefault: boolean;
}

/** `firestore.rules` repeats these keys. */
const kindDefinitions: Record<NotificationKind, KindDefinition> = {
  ticketAssigned: {permission: 'workTickets', isMailedByDefault: true},
  customerReplied: {permission: 'workTickets', isMailedByDefault: false},
  mailBounced: {permission: 'workTickets', isMailedByDefault: false},
  followUpDue: {permission: 'workTickets', isMailedByDefault: true},
  noteAdded: {permission: 'workTickets', isMailedByDefault: false},
  slaBreached: {permission: 'workTickets', isMailedByDefault: true},
  dispatchFailed: {permission: 'assignTickets', isMailedByDefault: true},
  ticketUnassigned: {permission: 'assignTickets', isMailedByDefault: true},
  trialEnding: {permission: 'choosePlan', isMailedByDefault: true},
  trialEnded: {permission: 'choosePlan', isMailedByDefault: true},
  callbackRequested: {permission: 'assignTickets', isMailedByDefault: true},
};

/** The user's choices by notification kind. A missing kind has its default. */
const channelChoicesSchema = z.record(z.string(), z.boolean());

/** One document per user; its id is the user's id. */
export const notificationSettingsSchema = recordSchema.extend({
  ownerId: idSchema,
  device: channelChoicesSchema,
  mail: channelChoicesSchema,
  /** Notifications created before this instant count as read, so "mark all read" is one write. */
  allReadAt: instantSchema.optional(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export function listNotificationKinds(role: Role): NotificationKind[] {
  return (Object.keys(kindDefinitions) as NotificationKind[]).filter(kind =>
    hasPermission(role, kindDefinitions[kind].permission),
  );
}

export function isChannelEnabled(
  settings: Pick<NotificationSettings, AlertChannel> | null,
  channel: AlertChannel,
  kind: NotificationKind,
): boolean {
  return (
    settings?.[channel][kind] ??
    (channel === 'device' || kindDefinitions[kind].isMailedByDefault)
  );
}

export function isUnread(
  {isRead, createdAt}: Pick<UserNotification, 'isRead' | 'createdAt'>,
  settings: Pick<NotificationSettings, 'allReadAt'> | null,
): boolean {
  return !isRead && createdAt >= (settings?.allReadAt ?? 0);
}
