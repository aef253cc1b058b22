import {
  assertRule,
  buildReplyEntry,
  projectTicket,
  type PayloadOf,
  type Ticket,
} from '@servitakt/domain';
import {attachUploads} from '../attachments/attachments';
import type {CommandContext} from '../commands/CommandContext';
import {readRecipient} from '../notifications/notifyUsers';
import {queueMail} from '../outbox/outbox';
import {buildReplyNoticeMail} from './portalMails';
import {findPortalUser} from './portalUsers';

type Reply = PayloadOf<'sendTicketReply'>;

async function queueReplyNotice(
  {records, tenant}: CommandContext,
  userId: string,
  ticket: Ticket,
  reply: Reply,
): Promise<void> {
  const {user, language} = await readRecipient(records, userId);
  if (user && projectTicket(ticket))
    queueMail(
      records,
      buildReplyNoticeMail(user.email, language, {
        tenant,
        ticket,
        body: reply.body,
      }),
    );
}

/** Tells the ticket's contact of a reply that is not addressed to them, if they use the portal. */
export async function notifyPortalContact(
  context: CommandContext,
  ticket: Ticket,
  reply: Reply,
): Promise<void> {
  if (ticket.contactId === null) return;
  const access = await context.records.find('portalAccesses', ticket.contactId);
  if (access?.userId && ![reply.to, ...reply.cc].includes(access.email))
    await queueReplyNotice(context, access.userId, ticket, reply);
}

/**
 * Stores a reply of a tenant without a mailbox. It reaches only the portal users
 * of the ticket's customer, so `payload.to` must be one.
 */
export async function createPortalReply(
  context: CommandContext,
  ticket: Ticket,
  payload: Reply,
): Promise<void> {
  const {records, caller} = context;
  const addresses = [...new Set([payload.to, ...payload.cc])];
  const users = await Promise.all(
    addresses.map(address => findPortalUser(records, address)),
  );
  const readers = users
    .filter(user => user !== null)
    .filter(
      ({active, customerId}) =>
        active && customerId === projectTicket(ticket)?.customerId,
    );
  const refusedRecipients = addresses.filter(address =>
    readers.every(({email}) => email !== address),
  );
  assertRule('mailboxMissing', !refusedRecipients.includes(payload.to));
  const entry = records.create('ticketEntries', {
    ...buildReplyEntry({id: payload.id, ticket, author: caller}, payload),
    deliveryStatus: 'sent',
    refusedRecipients,
  });
  await attachUploads(records, payload.attachments ?? [], caller.id, entry);
  for (const {id} of readers)
    await queueReplyNotice(context, id, ticket, payload);
}
