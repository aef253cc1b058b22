import {
  addDays,
  buildChecklistItem,
  buildTicketTask,
  DEFAULT_ESTIMATED_MINUTES,
  deriveScheduleFields,
  encodeValue,
  getCustomerScope,
  getEntitlement,
  isAssignable,
  type RecurringTicket,
  type TicketReferences,
} from '@servitakt/domain';
import * as logger from 'firebase-functions/logger';
import type {Dependencies} from '../dependencies';
import {decodeRecord} from '../records/firestoreQuery';
import type {RecordTransaction} from '../records/RecordTransaction';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import {openTicket} from '../tickets/TicketIntake';

const MAX_TEMPLATES_PER_RUN = 200;

/** Drops a deleted category, and an assignee who can no longer work the ticket. */
async function readTemplateReferences(
  records: RecordTransaction,
  {customerId, categoryId, assigneeId}: RecurringTicket,
): Promise<TicketReferences> {
  const [customer, category, user] = await Promise.all([
    customerId ? records.find('customers', customerId) : null,
    categoryId ? records.find('ticketCategories', categoryId) : null,
    assigneeId ? records.find('users', assigneeId) : null,
  ]);
  const {departmentId} = getCustomerScope(customer);
  const assignee = user && isAssignable(user, departmentId) ? user : null;
  return {customer, contact: null, category, assignee};
}

async function createOccurrence(
  records: RecordTransaction,
  template: RecurringTicket,
  id: string,
): Promise<void> {
  const {title, description, priority, checklist} = template;
  const ticket = await openTicket(
    records,
    {
      id,
      title,
      description,
      priority,
      estimatedMinutes: DEFAULT_ESTIMATED_MINUTES,
      source: 'recurring',
      requesterEmail: null,
    },
    readTemplateReferences(records, template),
  );
  if (checklist.length === 0) return;
  const task = records.create(
    'tasks',
    buildTicketTask({id: records.generateId(), title}, ticket),
  );
  for (const [order, text] of checklist.entries()) {
    records.create(
      'checklistItems',
      buildChecklistItem({id: records.generateId(), text, order}, task),
    );
  }
}

/** Processes the next occurrence and returns whether one was due. A read-only tenant skips it. */
async function advanceTemplate(
  records: RecordTransaction,
  templateId: string,
): Promise<boolean> {
  const [template, tenant] = await Promise.all([
    records.find('recurringTickets', templateId),
    records.get('tenants', records.tenantId),
  ]);
  if (!template?.nextDay || (template.nextRunAt ?? Infinity) > records.now)
    return false;

  // Pausing and resuming can make a day due again, which this id detects.
  const ticketId = `${templateId}-${template.nextDay}`;
  const {isReadOnly} = getEntitlement(tenant, records.now);
  if (!isReadOnly && !(await records.find('tickets', ticketId)))
    await createOccurrence(records, template, ticketId);
  records.update(
    'recurringTickets',
    template,
    deriveScheduleFields(template, addDays(template.nextDay, 1)),
  );
  return true;
}

/** Processes every due occurrence of one template, each in its own transaction. */
export async function processTemplate(
  dependencies: Dependencies,
  {id, tenantId}: Pick<RecurringTicket, 'id' | 'tenantId'>,
): Promise<void> {
  const wasDue = await runAuditedTransaction(
    dependencies,
    {tenantId, cause: 'createRecurringTickets'},
    records => advanceTemplate(records, id),
  );
  if (wasDue) await processTemplate(dependencies, {id, tenantId});
}

/** Reads only due templates, of all tenants. Later runs take those beyond the limit. */
export async function createRecurringTickets(
  dependencies: Dependencies,
): Promise<void> {
  const {docs} = await dependencies.firestore
    .collectionGroup('recurringTickets')
    .where('nextRunAt', '<', encodeValue('nextRunAt', dependencies.getNow()))
    .orderBy('nextRunAt')
    .limit(MAX_TEMPLATES_PER_RUN)
    .get();
  // Sequential, because the tickets of one tenant contend for its counter.
  for (const snapshot of docs) {
    const template = decodeRecord<'recurringTickets'>(snapshot);
    await processTemplate(dependencies, template).catch((error: unknown) =>
      logger.error(
        `processTemplate failed for tenantId=${template.tenantId} templateId=${template.id}`,
        error,
      ),
    );
  }
}
