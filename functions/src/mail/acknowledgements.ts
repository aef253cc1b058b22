import {createHash} from 'node:crypto';
import {
  ACKNOWLEDGEMENT_WINDOW_MS,
  buildHistoryEntry,
  emailSchema,
  MAX_ACKNOWLEDGEMENT_COUNT,
  MINUTE_MS,
  type Mailbox,
} from '@servitakt/domain';
import type {SendMailOptions} from 'nodemailer';
import type {Dependencies} from '../dependencies';
import type {RecordTransaction} from '../records/RecordTransaction';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import type {IncomingMail} from './incomingMail';
import {getMailboxError} from './MailboxAccessError';
import {openMailbox} from './mailboxClient';
import {buildAcknowledgementText} from './mailTexts';
import {
  buildMessageId,
  buildReplySubject,
  isDerivedMessageId,
} from './replyHeaders';

/** Allows for the clock of the mail server. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;
const UNATTENDED_ADDRESS_PATTERN =
  /^(no[-_.]?reply|do[-_.]?not[-_.]?reply|mailer-daemon|postmaster)\b/;

interface Acknowledgement {
  ticketId: string;
  mailbox: Mailbox;
  mail: SendMailOptions & {to: string};
}

/** Whether the ticket that `mail` created is acknowledged. Mail from before the mailbox was connected is not. */
export function needsAcknowledgement(
  mail: IncomingMail,
  mailbox: Mailbox,
  ownAddresses: string[],
): boolean {
  const recipient = mail.replyTo ?? mail.from;
  return (
    mailbox.sendsAcknowledgement &&
    !mail.isAutomatic &&
    !mail.refusesAutoReply &&
    mail.receivedAt >= mailbox.createdAt - CLOCK_TOLERANCE_MS &&
    emailSchema.safeParse(recipient).success &&
    !UNATTENDED_ADDRESS_PATTERN.test(recipient) &&
    !ownAddresses.includes(recipient)
  );
}

/** The history entry with this id marks the mail `entryId` as acknowledged. */
function getHistoryId(entryId: string): string {
  return `${entryId}-ack`;
}

function getCountId(recipient: string): string {
  return createHash('sha256').update(recipient).digest('hex');
}

/** Returns null if the acknowledgement has been sent, is switched off or exceeds the recipient's limit. */
async function prepareAcknowledgement(
  records: RecordTransaction,
  entryId: string,
): Promise<Acknowledgement | null> {
  const [entry, history, tenant] = await Promise.all([
    records.find('ticketEntries', entryId),
    records.find('ticketEntries', getHistoryId(entryId)),
    records.get('tenants', records.tenantId),
  ]);
  if (entry?.kind !== 'mail' || history) return null;
  const to = entry.replyTo ?? entry.from;
  const [ticket, mailbox, counter] = await Promise.all([
    records.get('tickets', entry.ticketId),
    records.find('mailboxes', entry.mailboxId),
    records.find('acknowledgementCounts', getCountId(to)),
  ]);
  const isLimitReached =
    counter !== null &&
    counter.expiresAt > records.now &&
    counter.count >= MAX_ACKNOWLEDGEMENT_COUNT;
  if (!mailbox?.sendsAcknowledgement || isLimitReached) return null;
  const parentId = isDerivedMessageId(entry.messageId)
    ? undefined
    : entry.messageId;
  const mail = {
    from: {name: tenant.name, address: mailbox.email},
    to,
    subject: buildReplySubject(ticket),
    text: buildAcknowledgementText(ticket, tenant),
    messageId: buildMessageId(getHistoryId(entryId), mailbox),
    inReplyTo: parentId,
    references: parentId,
    headers: {
      'Auto-Submitted': 'auto-replied',
      'X-Auto-Response-Suppress': 'All',
    },
  };
  return {ticketId: ticket.id, mailbox, mail};
}

async function recordAcknowledgement(
  records: RecordTransaction,
  entryId: string,
  {ticketId, mail: {to}}: Acknowledgement,
): Promise<void> {
  const countId = getCountId(to);
  const [ticket, counter] = await Promise.all([
    records.get('tickets', ticketId),
    records.find('acknowledgementCounts', countId),
  ]);
  records.create(
    'ticketEntries',
    buildHistoryEntry({id: getHistoryId(entryId), ticket, author: null}, [
      {type: 'acknowledged', recipient: to},
    ]),
  );
  const newWindow = {
    count: 1,
    expiresAt: records.now + ACKNOWLEDGEMENT_WINDOW_MS,
  };
  if (!counter)
    records.create('acknowledgementCounts', {id: countId, ...newWindow});
  else
    records.update(
      'acknowledgementCounts',
      counter,
      counter.expiresAt > records.now ? {count: counter.count + 1} : newWindow,
    );
}

/** Acknowledges the mail `entryId`, unless that has been done. Throws if the mailbox cannot send. */
export async function deliverAcknowledgement(
  dependencies: Dependencies,
  tenantId: string,
  entryId: string,
): Promise<void> {
  const scope = {tenantId, cause: 'deliverMail'};
  const acknowledgement = await runAuditedTransaction(
    dependencies,
    scope,
    records => prepareAcknowledgement(records, entryId),
  );
  if (!acknowledgement) return;
  const client = await openMailbox(dependencies, acknowledgement.mailbox);
  try {
    await client.sendMail(acknowledgement.mail);
  } catch (error) {
    if (getMailboxError(error) === 'recipientRefused') return;
    throw error;
  }
  await runAuditedTransaction(dependencies, scope, records =>
    recordAcknowledgement(records, entryId, acknowledgement),
  );
}
