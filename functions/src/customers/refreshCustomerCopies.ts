import {
  buildQuery,
  collectionDefinitions,
  collectionNames,
  customerQueries,
  deriveContactFields,
  deriveTicketFields,
  getTicketReferences,
  isAssignable,
  listEditEvents,
  ticketQueries,
  type CollectionName,
  type Ticket,
} from '@servitakt/domain';
import {callbackCustomerStep} from '../callbacks/jobSteps';
import {contactEventTitleStep} from '../history/eventSteps';
import {defineJobStep, type JobStep} from '../jobs/jobStep';
import type {RecordTransaction} from '../records/RecordTransaction';
import {recordHistory} from '../tickets/recordHistory';

const contactStep = defineJobStep(
  customerId => buildQuery(customerQueries.contacts, {equals: {customerId}}),
  async (records, contact, customerId) => {
    const customer = await records.get('customers', customerId);
    records.update('contacts', contact, deriveContactFields(contact, customer));
  },
);

/** Whether a move to `departmentId` hides the open `ticket` from its assignee. */
async function losesAssignee(
  records: RecordTransaction,
  ticket: Ticket,
  departmentId: string,
): Promise<boolean> {
  if (ticket.departmentId === departmentId) return false;
  if (ticket.isClosed || !ticket.assigneeId) return false;
  const assignee = await records.get('users', ticket.assigneeId);
  return !isAssignable(assignee, departmentId);
}

const ticketStep = defineJobStep(
  customerId => buildQuery(ticketQueries.tickets, {equals: {customerId}}),
  async (records, ticket, customerId) => {
    const customer = await records.get('customers', customerId);
    const references = {...getTicketReferences(ticket), customer};
    if (await losesAssignee(records, ticket, customer.departmentId))
      references.assignee = null;
    const after = records.update(
      'tickets',
      ticket,
      deriveTicketFields(ticket, references),
    );
    recordHistory(records, after, listEditEvents(ticket, after));
  },
);

/** Copies the customer's department to the records of `collection` with its `customerId`. */
function defineDepartmentStep(collection: CollectionName): JobStep {
  // Every department-scoped collection has the scope fields of `customerEvents`.
  const scopedCollection = collection as 'customerEvents';
  return defineJobStep(
    customerId => ({
      ...buildQuery({
        collection: scopedCollection,
        equalityFields: [],
        orderBy: [],
      }),
      filters: [{field: 'customerId', operator: '==', value: customerId}],
    }),
    async (records, record, customerId) => {
      const {departmentId} = await records.get('customers', customerId);
      records.update(scopedCollection, record, {departmentId});
    },
  );
}

const COLLECTIONS_WITH_OWN_STEP = [
  'customers',
  'contacts',
  'tickets',
  'callbacks',
];

export const refreshCustomerNameSteps = [
  contactStep,
  ticketStep,
  callbackCustomerStep,
];

/** Refreshes the names too. A new department-scoped collection is included without a change here. */
export const refreshCustomerScopeSteps = [
  ...refreshCustomerNameSteps,
  ...collectionNames
    .filter(
      name =>
        collectionDefinitions[name].isDepartmentScoped &&
        !COLLECTIONS_WITH_OWN_STEP.includes(name),
    )
    .map(defineDepartmentStep),
];

export const refreshContactNameSteps = [
  defineJobStep(
    contactId =>
      buildQuery(customerQueries.ticketsByContact, {equals: {contactId}}),
    async (records, ticket, contactId) => {
      const contact = await records.get('contacts', contactId);
      records.update(
        'tickets',
        ticket,
        deriveTicketFields(ticket, {...getTicketReferences(ticket), contact}),
      );
    },
  ),
  contactEventTitleStep,
];
