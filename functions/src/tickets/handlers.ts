import {
  applyPriorityToSla,
  assertInWorkflow,
  assertTransitionAllowed,
  buildNoteEntry,
  deriveCustomerChange,
  deriveTicketFields,
  listEditEvents,
} from '@servitakt/domain';
import {attachUploads} from '../attachments/attachments';
import type {CommandHandler} from '../commands/CommandContext';
import {startLongJob} from '../jobs/longJobs';
import {
  notifyAssignee,
  notifyOfAssignment,
  prefetchAssignee,
} from '../notifications/ticketNotifications';
import {getVisibleMergeTarget} from '../triage/followMerges';
import {applyTicketStatus} from './applyTicketStatus';
import {mergeTicketUpdate} from './mergeTicketUpdate';
import {readReferences} from './readReferences';
import {recordHistory} from './recordHistory';
import {openTicket} from './TicketIntake';

const createTicket: CommandHandler<'createTicket'> = async (
  context,
  payload,
) => {
  const {records} = context;
  await Promise.all([
    openTicket(
      records,
      {...payload, source: 'manual', requesterEmail: null},
      readReferences(context, payload, null),
    ),
    prefetchAssignee(records, payload.assigneeId),
  ]);
};

const updateTicket: CommandHandler<'updateTicket'> = async (
  context,
  update,
) => {
  const {records} = context;
  const before = await context.getVisible('tickets', update.id);
  const fields = await mergeTicketUpdate(context, before, update);
  const references = await readReferences(context, fields, before);
  const after = records.update('tickets', before, {
    ...deriveTicketFields(fields, references),
    ...deriveCustomerChange(before, fields.customerId),
    ...applyPriorityToSla(before, fields.priority, context.tenant),
  });
  if (after.customerId !== before.customerId)
    await startLongJob(records, 'refreshTicketScope', after.id);
  if (after.title !== before.title)
    await startLongJob(records, 'refreshTicketTitle', after.id);
  recordHistory(records, after, listEditEvents(before, after));
  if (after.assigneeId !== before.assigneeId)
    await notifyOfAssignment(records, after);
};

const changeTicketStatus: CommandHandler<'changeTicketStatus'> = async (
  context,
  update,
) => {
  const {records} = context;
  const ticket = await context.getVisible('tickets', update.id);
  const {statusId} = context.mergeUpdate(ticket, update);
  if (!statusId) return;
  assertInWorkflow(ticket);
  const [from, to] = await Promise.all([
    records.get('workflowStatuses', ticket.statusId),
    records.get('workflowStatuses', statusId),
  ]);
  assertTransitionAllowed(from, to);
  await applyTicketStatus(records, ticket, to);
};

const addTicketNote: CommandHandler<'addTicketNote'> = async (
  context,
  {id, ticketId, body, attachments = []},
) => {
  const ticket = await getVisibleMergeTarget(context, ticketId);
  const {records, caller} = context;
  const note = records.create(
    'ticketEntries',
    buildNoteEntry({id, ticket, author: caller}, {body, attachments}),
  );
  await notifyAssignee(context.records, ticket, {
    kind: 'noteAdded',
    authorName: context.caller.name,
  });
  await attachUploads(records, attachments, caller.id, note);
};

export const ticketHandlers = {
  createTicket,
  updateTicket,
  changeTicketStatus,
  addTicketNote,
};
