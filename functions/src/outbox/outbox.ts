import {
  buildQuery,
  MINUTE_MS,
  outboxQueries,
  type OutboxMail,
} from '@servitakt/domain';
import * as logger from 'firebase-functions/logger';
import type {Dependencies} from '../dependencies';
import type {OutgoingMail} from '../integrations/smtp/mailSender';
import {listPageOfAllTenants} from '../records/firestoreQuery';
import type {RecordTransaction} from '../records/RecordTransaction';
import {runAuditedTransaction} from '../records/runAuditedTransaction';

/** With the delay doubling from one minute, the last attempt is about 34 hours after the first. */
export const MAX_ATTEMPT_COUNT = 12;

type MailKey = Pick<OutboxMail, 'tenantId' | 'id'>;

/** Sends `mail` after the transaction has committed. */
export function queueMail(
  records: RecordTransaction,
  mail: OutgoingMail,
): void {
  records.create('outboxMails', {
    ...mail,
    id: records.generateId(),
    attemptCount: 0,
    nextAttemptAt: records.now,
  });
}

/** Postpones the next attempt before sending, so that overlapping runs send once. Returns null if the mail is not due. */
function claimMail(
  dependencies: Dependencies,
  {tenantId, id}: MailKey,
): Promise<OutboxMail | null> {
  return runAuditedTransaction(
    dependencies,
    {tenantId, cause: 'deliverMail'},
    async records => {
      const mail = await records.find('outboxMails', id);
      if (!mail || mail.nextAttemptAt > records.now) return null;
      return records.update('outboxMails', mail, {
        attemptCount: mail.attemptCount + 1,
        nextAttemptAt: records.now + 2 ** mail.attemptCount * MINUTE_MS,
      });
    },
  );
}

export async function deliverMail(
  dependencies: Dependencies,
  key: MailKey,
): Promise<void> {
  const mail = await claimMail(dependencies, key);
  if (!mail) return;
  const {id, tenantId, to, subject, text, attemptCount} = mail;
  try {
    await dependencies.sendMail({to, subject, text});
  } catch (error) {
    const isLastAttempt = attemptCount >= MAX_ATTEMPT_COUNT;
    (isLastAttempt ? logger.error : logger.warn)(
      `Outbox mail id=${id} failed on attempt=${attemptCount}`,
      error,
    );
    if (!isLastAttempt) return;
  }
  await runAuditedTransaction(
    dependencies,
    {tenantId, cause: 'deliverMail'},
    records => records.delete('outboxMails', mail),
  );
}

/** Repeats the failed deliveries of all tenants. */
export async function deliverDueMails(
  dependencies: Dependencies,
): Promise<void> {
  const query = buildQuery(outboxQueries.dueMails, {
    range: {until: dependencies.getNow()},
  });
  const mails = await listPageOfAllTenants(dependencies.firestore, query);
  await Promise.all(mails.map(mail => deliverMail(dependencies, mail)));
}
