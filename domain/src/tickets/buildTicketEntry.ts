import type {Recipients} from '../mail/recipients';
import type {Draft} from '../records/fields';
import type {Ticket} from './ticket';
import type {
  HistoryEntry,
  MessageContent,
  NoteEntry,
  ReplyEntry,
  TicketEvent,
} from './ticketEntry';

interface EntryOrigin {
  id: string;
  ticket: Pick<Ticket, 'id' | 'customerId' | 'departmentId'>;
  author: {id: string; name: string} | null;
}

export function buildEntryFields({
  id,
  ticket,
  author,
}: EntryOrigin): Omit<Draft<NoteEntry>, 'kind' | 'body' | 'attachments'> {
  return {
    id,
    ticketId: ticket.id,
    customerId: ticket.customerId,
    departmentId: ticket.departmentId,
    authorId: author?.id ?? null,
    authorName: author?.name ?? null,
    isPublic: false,
  };
}

export function buildNoteEntry(
  origin: EntryOrigin,
  {body, attachments = []}: MessageContent,
): Draft<NoteEntry> {
  return {...buildEntryFields(origin), kind: 'note', body, attachments};
}

/** The server adds the mailbox, the headers and the signature, and decides `isPublic`. */
export function buildReplyEntry(
  origin: EntryOrigin,
  {to, cc, body, attachments = []}: MessageContent & Recipients,
): Draft<ReplyEntry> {
  return {
    ...buildEntryFields(origin),
    kind: 'reply',
    isPublic: true,
    to,
    cc,
    body,
    attachments,
    mailboxId: null,
    subject: '',
    signature: '',
    messageId: '',
    references: [],
    deliveryStatus: 'sending',
    deliveryError: null,
    refusedRecipients: [],
  };
}

export function buildHistoryEntry(
  origin: EntryOrigin,
  events: TicketEvent[],
): Draft<HistoryEntry> {
  return {...buildEntryFields(origin), kind: 'history', events};
}

/** Returns one event for each editable field that differs between the versions. */
export function listEditEvents(
  before: Draft<Ticket>,
  after: Draft<Ticket>,
): TicketEvent[] {
  const eventByField: [keyof Draft<Ticket>, TicketEvent][] = [
    ['title', {type: 'titleChanged', title: after.title}],
    ['description', {type: 'descriptionChanged'}],
    ['customerId', {type: 'customerChanged', customerName: after.customerName}],
    ['contactId', {type: 'contactChanged', contactName: after.contactName}],
    ['categoryId', {type: 'categoryChanged', categoryName: after.categoryName}],
    ['priority', {type: 'priorityChanged', priority: after.priority}],
    ['assigneeId', {type: 'assigneeChanged', assigneeName: after.assigneeName}],
    [
      'estimatedMinutes',
      {type: 'estimateChanged', estimatedMinutes: after.estimatedMinutes},
    ],
  ];
  return eventByField
    .filter(([field]) => before[field] !== after[field])
    .map(([, event]) => event);
}
