import type {Mailbox, MailboxError, ReplyEntry} from '@servitakt/domain';
import * as logger from 'firebase-functions/logger';
import {readAttachment} from '../attachments/attachments';
import type {Dependencies} from '../dependencies';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import {getMailboxError, MailboxAccessError} from './MailboxAccessError';
import {openMailbox} from './mailboxClient';

/** About 15 minutes. After that the author must learn that the customer has no answer. */
export const MAX_REPLY_ATTEMPT_COUNT = 5;
/** The other errors need a person to change something. */
const TRANSIENT_ERRORS: MailboxError[] = [
  'hostNotFound',
  'unreachable',
  'throttled',
  'internal',
];

interface Reply {
  entry: ReplyEntry;
  mailbox: Mailbox | null;
  senderName: string;
}

type Delivery = Pick<
  ReplyEntry,
  'deliveryStatus' | 'deliveryError' | 'refusedRecipients'
>;

/** Returns the refused recipients. */
async function sendReply(
  dependencies: Dependencies,
  {entry, mailbox, senderName}: Reply,
): Promise<string[]> {
  if (!mailbox) throw new MailboxAccessError('mailboxNotFound');
  const {tenantId, to, cc, subject, body, signature, messageId, references} =
    entry;
  const client = await openMailbox(dependencies, mailbox);
  const attachments = await Promise.all(
    entry.attachments.map(async info => ({
      filename: info.name,
      contentType: info.contentType,
      content: await readAttachment(dependencies, tenantId, info),
    })),
  );
  return client.sendMail({
    from: {name: senderName, address: mailbox.email},
    to,
    cc,
    subject,
    messageId,
    references,
    inReplyTo: references.at(-1),
    text: signature ? `${body}\n\n${signature}` : body,
    attachments,
  });
}

async function attemptDelivery(
  dependencies: Dependencies,
  reply: Reply,
  attemptCount: number,
): Promise<Delivery> {
  try {
    return {
      deliveryStatus: 'sent',
      deliveryError: null,
      refusedRecipients: await sendReply(dependencies, reply),
    };
  } catch (error) {
    logger.warn(
      `Reply id=${reply.entry.id} failed on attempt=${attemptCount}`,
      error,
    );
    const deliveryError = getMailboxError(error);
    const willRetry =
      TRANSIENT_ERRORS.includes(deliveryError) &&
      attemptCount < MAX_REPLY_ATTEMPT_COUNT;
    return {
      deliveryStatus: willRetry ? 'sending' : 'failed',
      deliveryError,
      refusedRecipients: [],
    };
  }
}

/** Sends a reply and stores the outcome on its entry. Returns false if it must be attempted again. */
export async function deliverReply(
  dependencies: Dependencies,
  tenantId: string,
  entryId: string,
  attemptCount: number,
): Promise<boolean> {
  const scope = {tenantId, cause: 'deliverMail'};
  const reply = await runAuditedTransaction(
    dependencies,
    scope,
    async records => {
      const [entry, tenant] = await Promise.all([
        records.find('ticketEntries', entryId),
        records.get('tenants', tenantId),
      ]);
      if (entry?.kind !== 'reply' || entry.deliveryStatus !== 'sending')
        return null;
      const mailbox =
        entry.mailboxId === null
          ? null
          : await records.find('mailboxes', entry.mailboxId);
      return {entry, mailbox, senderName: tenant.name};
    },
  );
  if (!reply) return true;
  const delivery = await attemptDelivery(dependencies, reply, attemptCount);
  await runAuditedTransaction(dependencies, scope, async records =>
    records.update(
      'ticketEntries',
      await records.get('ticketEntries', entryId),
      delivery,
    ),
  );
  return delivery.deliveryStatus !== 'sending';
}
