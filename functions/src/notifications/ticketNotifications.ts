import type {SlaClockName, Ticket} from '@servitakt/domain';
import type {IncomingMail} from '../mail/incomingMail';
import type {RecordTransaction} from '../records/RecordTransaction';
import {notifyUsers, readRecipient, type NotifyOptions} from './notifyUsers';

type TicketEvent =
  | {kind: 'ticketAssigned'; authorName: string | null}
  | {kind: 'customerReplied' | 'noteAdded'; authorName: string}
  | {kind: 'slaBreached'; clock: SlaClockName}
  | {
      kind:
        'mailBounced' | 'followUpDue' | 'dispatchFailed' | 'ticketUnassigned';
    };

export function notifyOfTicket(
  records: RecordTransaction,
  userIds: readonly string[],
  {id, number, title, customerId, departmentId}: Ticket,
  event: TicketEvent,
  options?: NotifyOptions,
): Promise<void> {
  return notifyUsers(
    records,
    userIds,
    {
      ticketId: id,
      customerId,
      departmentId,
      content: {...event, ticketNumber: number, ticketTitle: title},
    },
    options,
  );
}

/** Does nothing for an unassigned ticket, or if the assignee caused `event`. */
export async function notifyAssignee(
  records: RecordTransaction,
  ticket: Ticket,
  event: TicketEvent,
  options?: NotifyOptions,
): Promise<void> {
  if (ticket.assigneeId !== null)
    await notifyOfTicket(records, [ticket.assigneeId], ticket, event, options);
}

/** Starts the reads of `notifyAssignee`, so that they share a round trip with the handler's. */
export async function prefetchAssignee(
  records: RecordTransaction,
  assigneeId: string | null,
): Promise<void> {
  if (assigneeId !== null && assigneeId !== records.actor?.id)
    await readRecipient(records, assigneeId);
}

export function notifyOfAssignment(
  records: RecordTransaction,
  ticket: Ticket,
  options?: NotifyOptions,
): Promise<void> {
  return notifyAssignee(
    records,
    ticket,
    {
      kind: 'ticketAssigned',
      authorName: records.actor?.name ?? null,
    },
    options,
  );
}

/** Auto-replies, read receipts and mail from staff or unverified senders notify nobody. */
export async function notifyOfMail(
  records: RecordTransaction,
  ticket: Ticket,
  mail: IncomingMail,
  isExternalReply: boolean,
): Promise<void> {
  if (mail.isBounce) {
    await notifyAssignee(records, ticket, {kind: 'mailBounced'});
  } else if (isExternalReply && !mail.isAutomatic) {
    await notifyAssignee(records, ticket, {
      kind: 'customerReplied',
      authorName: mail.fromName ?? mail.from,
    });
  }
}
