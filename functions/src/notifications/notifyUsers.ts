import {
  canSeeDepartment,
  DAY_MS,
  isChannelEnabled,
  listNotificationKinds,
  NO_DEPARTMENT,
  NOTIFICATION_RETENTION_DAYS,
  type Language,
  type NotificationSettings,
  type User,
  type UserNotification,
} from '@servitakt/domain';
import {queueMail} from '../outbox/outbox';
import type {RecordTransaction} from '../records/RecordTransaction';
import {buildAlertMail} from './alertMail';

type Subject = Pick<
  UserNotification,
  'ticketId' | 'customerId' | 'departmentId'
>;

/** A notification about a customer's record must carry that record's customer and department. */
type NewNotification = Pick<UserNotification, 'content'> & Partial<Subject>;

export interface NotifyOptions {
  /** Sends no mail, for a job that notifies once per record. */
  isBulk?: boolean;
}

interface Recipient {
  user: User | null;
  settings: NotificationSettings | null;
  language: Language;
}

const NO_SUBJECT: Subject = {
  ticketId: null,
  customerId: null,
  departmentId: NO_DEPARTMENT,
};

/** Takes one round trip, which the transaction caches. Call it early to join other reads. */
export async function readRecipient(
  records: RecordTransaction,
  userId: string,
): Promise<Recipient> {
  const [user, settings, preferences, tenant] = await Promise.all([
    records.find('users', userId),
    records.find('notificationSettings', userId),
    records.find('preferences', userId),
    records.get('tenants', records.tenantId),
  ]);
  const language = preferences?.language ?? 'system';
  return {
    user,
    settings,
    language: language === 'system' ? tenant.language : language,
  };
}

/**
 * Stores `notification` for each of `userIds` and queues the alert mails. It skips
 * the acting user, inactive users and those whose role or departments exclude it.
 */
export async function notifyUsers(
  records: RecordTransaction,
  userIds: readonly string[],
  notification: NewNotification,
  {isBulk = false}: NotifyOptions = {},
): Promise<void> {
  const fields = {...NO_SUBJECT, ...notification};
  const {kind} = fields.content;
  const recipients = await Promise.all(
    [...new Set(userIds)]
      .filter(id => id !== records.actor?.id)
      .map(id => readRecipient(records, id)),
  );
  for (const {user, settings, language} of recipients) {
    if (
      !user?.active ||
      !canSeeDepartment(user, fields.departmentId) ||
      !listNotificationKinds(user.role).includes(kind)
    )
      continue;
    const stored = records.create('notifications', {
      ...fields,
      id: records.generateId(),
      ownerId: user.id,
      isRead: false,
      expiresAt: records.now + NOTIFICATION_RETENTION_DAYS * DAY_MS,
    });
    if (!isBulk && isChannelEnabled(settings, 'mail', kind))
      queueMail(records, buildAlertMail(user.email, stored, language));
  }
}
