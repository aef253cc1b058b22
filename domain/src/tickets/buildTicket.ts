import {
  deriveCategoryFields,
  type CategoryReference,
} from '../categories/category';
import {assertRule} from '../commands/failure';
import type {Contact} from '../customers/contact';
import {getCustomerScope, type Customer} from '../customers/customer';
import type {Draft} from '../records/fields';
import {buildSearchTokens} from '../search/searchTokens';
import {
  applyStatusToSla,
  startSla,
  type SlaContext,
} from '../sla/slaTransitions';
import type {SlaFields} from '../sla/ticketSla';
import {INITIAL_TRIAGE_FIELDS, type TriageFields} from '../triage/triageFields';
import type {WorkflowStatus} from '../workflow/workflowStatus';
import {prioritySchema, type Ticket, type TicketFields} from './ticket';

/** The records that a ticket refers to, reduced to the fields that it copies. */
export interface TicketReferences {
  customer: Pick<Customer, 'id' | 'name' | 'departmentId'> | null;
  contact: Pick<Contact, 'id' | 'name' | 'customerId'> | null;
  category: CategoryReference | null;
  assignee: {id: string; name: string} | null;
}

export type TicketContent = Omit<
  TicketFields,
  'customerId' | 'contactId' | 'categoryId' | 'assigneeId'
>;

/** Reads the references back from the copies in `ticket`. */
export function getTicketReferences(ticket: Draft<Ticket>): TicketReferences {
  const {customerId, contactId, categoryId, assigneeId, departmentId} = ticket;
  return {
    customer: customerId
      ? {id: customerId, name: ticket.customerName ?? '', departmentId}
      : null,
    contact:
      customerId && contactId
        ? {id: contactId, name: ticket.contactName ?? '', customerId}
        : null,
    category: categoryId
      ? {
          id: categoryId,
          name: ticket.categoryName ?? '',
          skills: ticket.requiredSkills,
        }
      : null,
    assignee: assigneeId
      ? {id: assigneeId, name: ticket.assigneeName ?? ''}
      : null,
  };
}

type EditedTicket = Omit<
  Draft<Ticket>,
  | 'id'
  | 'number'
  | 'source'
  | 'requesterEmail'
  | keyof StatusFields
  | keyof TriageFields
>;

/** Returns the editable fields together with everything that is derived from them. */
export function deriveTicketFields(
  {
    number,
    requesterEmail,
    title,
    description,
    priority,
    estimatedMinutes,
  }: TicketContent & Pick<Ticket, 'number' | 'requesterEmail'>,
  {customer, contact, category, assignee}: TicketReferences,
): EditedTicket {
  assertRule(
    'contactOfOtherCustomer',
    !contact || contact.customerId === customer?.id,
  );
  const customerName = customer?.name ?? null;
  const contactName = contact?.name ?? null;
  return {
    title,
    description,
    priority,
    estimatedMinutes,
    ...getCustomerScope(customer),
    customerName,
    contactId: contact?.id ?? null,
    contactName,
    ...deriveCategoryFields(category),
    assigneeId: assignee?.id ?? null,
    assigneeName: assignee?.name ?? null,
    priorityRank: prioritySchema.options.indexOf(priority),
    searchTokens: buildSearchTokens([
      number,
      customerName,
      title,
      contactName,
      requesterEmail,
    ]),
  };
}

type StatusFields = Pick<Ticket, 'statusId' | 'isClosed' | 'closedAt'> &
  SlaFields;

export function deriveStatusFields(
  ticket: Draft<Ticket>,
  status: WorkflowStatus,
  context: SlaContext,
): StatusFields {
  return {
    statusId: status.id,
    isClosed: status.isClosed,
    closedAt: status.isClosed ? (ticket.closedAt ?? context.now) : null,
    ...applyStatusToSla(ticket, status, context),
  };
}

export function buildTicket(
  fields: TicketContent &
    Pick<Ticket, 'id' | 'number' | 'source' | 'requesterEmail'>,
  references: TicketReferences,
  initialStatus: WorkflowStatus,
  context: SlaContext,
): Draft<Ticket> {
  const {id, number, source, requesterEmail} = fields;
  return {
    id,
    number,
    source,
    requesterEmail,
    statusId: initialStatus.id,
    isClosed: false,
    closedAt: null,
    ...INITIAL_TRIAGE_FIELDS,
    ...startSla(fields.priority, initialStatus, context),
    ...deriveTicketFields(fields, references),
  };
}
