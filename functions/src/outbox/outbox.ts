import {
  buildQuery,
  MINUTE_MS,
  outboxQueries,
  type OutboxMail,
  type OutboxTicketMail,
  type RecordOf,
} from '@servitakt/domain';
import * as logger from 'firebase-functions/logger';
import type {Dependencies} from '../dependencies';
import type {OutgoingMail} from '../integrations/smtp/mailSender';
import {listPageOfAllTenants} from '../records/firestoreQuery';
import type {RecordTransaction} from '../records/RecordTransaction';
import {runAuditedTransaction} from '../records/runAuditedTransaction';

/** With the delay doubling from one minute, the last attempt is about 34 hours after the first. */
export const MAX_ATTEMPT_COUNT = 12;

type OutboxName = 'outboxMails' | 'outboxTicketMails';
export type MailKey = Pick<OutboxMail, 'tenantId' | 'id'>;

/** Sends `mail` from the product's own address after the transaction has committed. */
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

/** Sends one mail for each of `entryIds` through the entry's mailbox after the transaction has committed. */
export function queueTicketMails(
  records: RecordTransaction,
  kind: OutboxTicketMail['kind'],
  entryIds: string[],
): void {
  if (entryIds.length === 0) return;
  records.create('outboxTicketMails', {
    id: records.generateId(),
    kind,
    entryIds,
    attemptCount: 0,
    nextAttemptAt: records.now,
  });
}

/** Postpones the next attempt before sending, so that overlapping runs send once. Returns null if the mail is not due. */
function claimMail(
  dependencies: Dependencies,
  outbox: OutboxName,
  {tenantId, id}: MailKey,
): Promise<RecordOf<OutboxName> | null> {
  return runAuditedTransaction(
    dependencies,
    {tenantId, cause: 'deliverMail'},
    async records => {
      const mail = await records.find(outbox, id);
      if (!mail || mail.nextAttemptAt > records.now) return null;
      return records.update(outbox, mail, {
        attemptCount: mail.attemptCount + 1,
        nextAttemptAt: records.now + 2 ** mail.attemptCount * MINUTE_MS,
      });
    },
  );
}

/** Runs `send` if the mail is due. The mail stays for another attempt if `send` throws or returns false. */
export async function runAttempt<Name extends OutboxName>(
  dependencies: Dependencies,
  outbox: Name,
  key: MailKey,
  send: (mail: RecordOf<Name>) => Promise<boolean>,
): Promise<void> {
  const mail = await claimMail(dependencies, outbox, key);
  if (!mail) return;
  const {id, tenantId, attemptCount} = mail;
  try {
    if (!(await send(mail as RecordOf<Name>))) return;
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
    records => records.delete<OutboxName>(outbox, mail),
  );
}

/** Returns one page of the mails of all tenants whose next attempt is due. */
export function listDueMails(
  {firestore, getNow}: Dependencies,
  outbox: OutboxName,
): Promise<MailKey[]> {
  const query = buildQuery<OutboxName, never>(outboxQueries[outbox], {
    range: {until: getNow()},
  });
  return listPageOfAllTenants(firestore, query);
}

export function deliverMail(
  dependencies: Dependencies,
  key: MailKey,
): Promise<void> {
  return runAttempt(
    dependencies,
    'outboxMails',
    key,
    async ({to, subject, text}) => {
      await dependencies.sendMail({to, subject, text});
      return true;
    },
  );
}

/** Repeats the failed deliveries of all tenants. */
export async function deliverDueMails(
  dependencies: Dependencies,
): Promise<void> {
  const keys = await listDueMails(dependencies, 'outboxMails');
  await Promise.all(keys.map(key => deliverMail(dependencies, key)));
}
