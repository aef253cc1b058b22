import {
  assertRatable,
  buildEntryFields,
  buildQuery,
  categoryQueries,
  DEFAULT_ESTIMATED_MINUTES,
  FailureError,
  matchCategory,
  projectTicket,
  type MessageContent,
  type Ticket,
} from '@servitakt/domain';
import {attachUploads} from '../attachments/attachments';
import type {CommandContext, CommandHandler} from '../commands/CommandContext';
import {notifyAssignee} from '../notifications/ticketNotifications';
import {resumeTicket} from '../tickets/resumeTicket';
import {openTicket} from '../tickets/TicketIntake';
import {followMerges} from '../triage/followMerges';
import {readRequester} from './portalUsers';

/** Follows merges, because a command can wait offline. A ticket that the caller's portal does not show counts as missing. */
async function getOwnTicket(
  {records, caller}: CommandContext,
  ticketId: string,
): Promise<Ticket> {
  const ticket = await followMerges(
    records,
    await records.get('tickets', ticketId),
  );
  if (projectTicket(ticket)?.customerId !== caller.customerId)
    throw new FailureError({kind: 'notFound'});
  return ticket;
}

async function createMessage(
  {records, caller}: CommandContext,
  ticket: Ticket,
  {id, body, attachments = []}: MessageContent & {id: string},
): Promise<void> {
  const entry = records.create('ticketEntries', {
    ...buildEntryFields({id, ticket, author: caller}),
    kind: 'portal',
    isPublic: true,
    from: caller.email,
    body,
    attachments,
  });
  await attachUploads(records, attachments, caller.id, entry);
}

const createPortalTicket: CommandHandler<'createPortalTicket'> = async (
  context,
  {id, title, body, attachments},
) => {
  const {records, caller} = context;
  const [requester, categories] = await Promise.all([
    readRequester(context),
    records.listAll(buildQuery(categoryQueries.categories)),
  ]);
  // Generated before the history entries' ids, so that the thread starts with the message.
  const messageId = records.generateOrderedId();
  const ticket = await openTicket(
    records,
    {
      id,
      title,
      description: '',
      priority: 'normal',
      estimatedMinutes: DEFAULT_ESTIMATED_MINUTES,
      source: 'portal',
      requesterEmail: caller.email,
    },
    {
      ...requester,
      category: matchCategory(categories, {subject: title, text: body}),
      assignee: null,
    },
  );
  await createMessage(context, ticket, {id: messageId, body, attachments});
};

const addPortalMessage: CommandHandler<'addPortalMessage'> = async (
  context,
  payload,
) => {
  const {records, caller} = context;
  const ticket = await getOwnTicket(context, payload.ticketId);
  await createMessage(context, ticket, payload);
  const resumed = await resumeTicket(records, ticket);
  await notifyAssignee(records, resumed, {
    kind: 'customerReplied',
    authorName: caller.name,
  });
};

const rateTicket: CommandHandler<'rateTicket'> = async (
  context,
  {id, starCount, comment},
) => {
  const ticket = await getOwnTicket(context, id);
  assertRatable(ticket);
  context.records.update('tickets', ticket, {
    rating: {starCount, comment, authorName: context.caller.name},
  });
};

export const ticketHandlers = {
  createPortalTicket,
  addPortalMessage,
  rateTicket,
};
