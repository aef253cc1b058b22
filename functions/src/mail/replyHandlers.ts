import {
  assertRule,
  buildQuery,
  buildReplyEntry,
  FailureError,
  mailQueries,
  type Mailbox,
  type MailEntry,
  type ReplyEntry,
  type Ticket,
  type TicketEntry,
} from '@servitakt/domain';
import {attachUploads} from '../attachments/attachments';
import type {CommandHandler} from '../commands/CommandContext';
import {queueTicketMails} from '../outbox/outbox';
import {findPortalUser} from '../portal/portalUsers';
import {createPortalReply, notifyPortalContact} from '../portal/replyNotices';
import type {RecordTransaction} from '../records/RecordTransaction';
import {stopResponseClock} from '../sla/stopResponseClock';
import {getVisibleMergeTarget} from '../triage/followMerges';
import {
  buildMessageId,
  buildReplySubject,
  isDerivedMessageId,
} from './replyHeaders';
import {SenderDirectory} from './SenderDirectory';
import {ThreadIndex} from './ThreadIndex';

const MAX_REFERENCE_COUNT = 10;

/** Returns the mailbox `preferredId`, or the tenant's first if that one is gone. */
async function chooseMailbox(
  records: RecordTransaction,
  preferredId: string | null | undefined,
): Promise<Mailbox | undefined> {
  const mailboxes = await records.listAll(buildQuery(mailQueries.mailboxes));
  return mailboxes.find(({id}) => id === preferredId) ?? mailboxes[0];
}

function hasMessageId(entry: TicketEntry): entry is MailEntry | ReplyEntry {
  // A reply that only the portal carried has none.
  return 'messageId' in entry && entry.messageId !== '';
}

async function isAddressedToCustomer(
  records: RecordTransaction,
  ticket: Ticket,
  addresses: string[],
): Promise<boolean> {
  const senders = new SenderDirectory(records);
  const matches = await Promise.all(
    addresses.map(async address => {
      if (await senders.isCustomerAddress(address, ticket)) return true;
      // A sign-in address stays when the contact's address is edited.
      const user = await findPortalUser(records, address);
      return user?.active && user.customerId === ticket.customerId;
    }),
  );
  return matches.includes(true);
}

/** The one place where a person answers a ticket. No automatic mail creates an entry of kind `reply`. */
export const sendTicketReply: CommandHandler<'sendTicketReply'> = async (
  context,
  payload,
) => {
  const {records, caller} = context;
  const {id, to, cc, attachments = []} = payload;
  const ticket = await getVisibleMergeTarget(context, payload.ticketId);
  const [isPublic, signatureRecord, publicEntries] = await Promise.all([
    isAddressedToCustomer(records, ticket, [to, ...cc]),
    records.find('mailSignatures', caller.id),
    records.listPage(
      buildQuery(mailQueries.publicEntries, {
        equals: {ticketId: ticket.id, isPublic: true},
        pageSize: MAX_REFERENCE_COUNT,
      }),
    ),
  ]);
  const earlierMails = publicEntries.filter(hasMessageId).reverse();
  const mailbox = await chooseMailbox(records, earlierMails.at(-1)?.mailboxId);
  // Without a requester's address, any recipient may be the one who asked.
  if (isPublic || ticket.requesterEmail === null)
    stopResponseClock(records, ticket);
  if (!mailbox) {
    await createPortalReply(context, ticket, payload);
    return;
  }
  const messageId = buildMessageId(id, mailbox);
  const entry = records.create('ticketEntries', {
    ...buildReplyEntry({id, ticket, author: caller}, payload),
    isPublic,
    mailboxId: mailbox.id,
    messageId,
    subject: buildReplySubject(ticket),
    signature: signatureRecord?.signature ?? '',
    references: earlierMails
      .map(mail => mail.messageId)
      .filter(reference => !isDerivedMessageId(reference)),
  });
  await attachUploads(records, attachments, caller.id, entry);
  if (isPublic) await notifyPortalContact(context, ticket, payload);
  new ThreadIndex(records).addMail(messageId, ticket.id, [to, ...cc]);
  queueTicketMails(records, 'reply', [id]);
};

export const retryTicketReply: CommandHandler<'retryTicketReply'> = async (
  context,
  {id},
) => {
  const {records} = context;
  const entry = await context.getVisible('ticketEntries', id);
  if (entry.kind !== 'reply') throw new FailureError({kind: 'notFound'});
  if (entry.deliveryStatus !== 'failed') return;
  const mailbox = await chooseMailbox(records, entry.mailboxId);
  assertRule('mailboxMissing', mailbox !== undefined);
  records.update('ticketEntries', entry, {
    mailboxId: mailbox.id,
    deliveryStatus: 'sending',
    deliveryError: null,
  });
  queueTicketMails(records, 'reply', [id]);
};
