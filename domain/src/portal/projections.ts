import type {Callback} from '../callbacks/callback';
import type {Draft} from '../records/fields';
import type {Tenant} from '../tenants/tenant';
import type {Ticket} from '../tickets/ticket';
import type {TicketEntry} from '../tickets/ticketEntry';
import {isInWorkflow} from '../triage/triageFields';
import type {
  PortalCallback,
  PortalMessage,
  PortalTenant,
  PortalTicket,
} from './portalRecords';

// Each function names every field that it copies, so a new field stays internal.
// Null means that no portal user may read the record.

export function projectTenant({
  id,
  name,
  isReadOnly,
}: Tenant): Draft<PortalTenant> {
  return {id, name, isReadOnly};
}

function getStage({isClosed, assigneeId}: Ticket): PortalTicket['stage'] {
  if (isClosed) return 'closed';
  return assigneeId === null ? 'received' : 'inProgress';
}

export function projectTicket(ticket: Ticket): Draft<PortalTicket> | null {
  const {id, customerId, number, title, contactName, isClosed} = ticket;
  if (customerId === null || !isInWorkflow(ticket)) return null;
  return {
    id,
    customerId,
    number,
    title,
    contactName,
    isClosed,
    stage: getStage(ticket),
    rating: ticket.rating ?? null,
  };
}

export function projectEntry(entry: TicketEntry): Draft<PortalMessage> | null {
  const {id, customerId, ticketId, authorName, isPublic} = entry;
  if (!isPublic || customerId === null || entry.kind === 'history') return null;
  return {
    id,
    customerId,
    ticketId,
    authorName: authorName ?? (entry.kind === 'mail' ? entry.from : null),
    isFromStaff: entry.kind === 'reply',
    body: entry.body,
    attachments: entry.attachments,
  };
}

export function projectCallback({
  id,
  source,
  customerId,
  name,
  phone,
  topic,
  doneAt,
}: Callback): Draft<PortalCallback> | null {
  if (source !== 'portal' || customerId === null) return null;
  return {id, customerId, name, phone, topic, doneAt};
}
