import {
  buildQuery,
  deriveFollowUpFields,
  getMorningInstant,
  triageQueries,
  type CalendarDay,
  type Ticket,
} from '@servitakt/domain';
import * as logger from 'firebase-functions/logger';
import type {Dependencies} from '../dependencies';
import {notifyOfTicket} from '../notifications/ticketNotifications';
import {listPageOfAllTenants} from '../records/firestoreQuery';
import type {RecordTransaction} from '../records/RecordTransaction';
import {runAuditedTransaction} from '../records/runAuditedTransaction';

const MAX_REMINDERS_PER_RUN = 200;

/** Sets or, with `day` null, clears the follow-up of `ticket` together with its reminder. */
export async function applyFollowUp(
  records: RecordTransaction,
  ticket: Ticket,
  day: CalendarDay | null,
  setterId: string,
): Promise<void> {
  records.update('tickets', ticket, deriveFollowUpFields(day));
  const id = `${records.tenantId}_${ticket.id}`;
  const reminder = await records.find('followUpReminders', id);
  if (day === null) {
    if (reminder) records.delete('followUpReminders', reminder);
    return;
  }
  const fields = {setterId, remindAt: getMorningInstant(day)};
  if (reminder) records.update('followUpReminders', reminder, fields);
  else
    records.create('followUpReminders', {...fields, id, ticketId: ticket.id});
}

/** Deletes the reminder in the transaction that notifies, so it notifies once. */
async function sendReminder(
  records: RecordTransaction,
  reminderId: string,
): Promise<void> {
  const reminder = await records.find('followUpReminders', reminderId);
  if (!reminder || reminder.remindAt > records.now) return;
  records.delete('followUpReminders', reminder);
  const ticket = await records.find('tickets', reminder.ticketId);
  if (!ticket || ticket.isSpam) return;
  const recipientId = ticket.assigneeId ?? reminder.setterId;
  await notifyOfTicket(records, [recipientId], ticket, {kind: 'followUpDue'});
}

/** Reads only due reminders, of all tenants. Later runs take those beyond the limit. */
export async function notifyFollowUps(
  dependencies: Dependencies,
): Promise<void> {
  const reminders = await listPageOfAllTenants(
    dependencies.firestore,
    buildQuery(triageQueries.dueReminders, {
      range: {until: dependencies.getNow()},
      pageSize: MAX_REMINDERS_PER_RUN,
    }),
  );
  await Promise.all(
    reminders.map(({id, tenantId}) =>
      runAuditedTransaction(
        dependencies,
        {tenantId, cause: 'notifyFollowUps'},
        records => sendReminder(records, id),
      ).catch((error: unknown) =>
        logger.error(`sendReminder failed for reminderId=${id}`, error),
      ),
    ),
  );
}
