import {
  getTicketReferences,
  type Customer,
  type Ticket,
  type TicketFields,
  type TicketReferences,
} from '@servitakt/domain';
import {useRecord} from '@app/sync';

type ReferenceIds = Pick<
  TicketFields,
  'customerId' | 'contactId' | 'categoryId' | 'assigneeId'
>;

function keepIfChosen<Reference extends {id: string}>(
  reference: Reference | null | undefined,
  id: string | null,
): Reference | null {
  return reference?.id === id ? reference : null;
}

/** Resolves the form's ids. Offline, a record that is not on the device falls back to the copy in `ticket`. */
export function useFormReferences(
  {customerId, contactId, categoryId, assigneeId}: ReferenceIds,
  ticket: Ticket | null,
): {references: TicketReferences; customer: Customer | null} {
  const saved = ticket && getTicketReferences(ticket);
  const customer = useRecord('customers', customerId).record;
  const contact = useRecord('contacts', contactId).record;
  const category = useRecord('ticketCategories', categoryId).record;
  const assignee = useRecord('users', assigneeId).record;
  return {
    customer,
    references: {
      customer: customer ?? keepIfChosen(saved?.customer, customerId),
      contact: contact ?? keepIfChosen(saved?.contact, contactId),
      category: category ?? keepIfChosen(saved?.category, categoryId),
      assignee: assignee ?? keepIfChosen(saved?.assignee, assigneeId),
    },
  };
}
