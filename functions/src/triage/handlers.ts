import {
  assertInWorkflow,
  assertMergeAllowed,
  buildQuery,
  getClosingStatus,
  getSpamChange,
  workflowQueries,
} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';
import {startLongJob} from '../jobs/longJobs';
import {applyTicketStatus} from '../tickets/applyTicketStatus';
import {recordHistory} from '../tickets/recordHistory';
import {applyFollowUp} from './followUps';

const STATUSES_QUERY = buildQuery(workflowQueries.statuses);

const mergeTicket: CommandHandler<'mergeTicket'> = async (
  context,
  {id, mergedIntoId},
) => {
  const {records, caller} = context;
  const [source, target, statuses] = await Promise.all([
    context.getVisible('tickets', id),
    context.getVisible('tickets', mergedIntoId),
    records.listAll(STATUSES_QUERY),
  ]);
  if (source.mergedIntoId === target.id) return;
  assertMergeAllowed(source, target);

  const merged = records.update('tickets', source, {mergedIntoId});
  recordHistory(records, source, [
    {type: 'mergedInto', ticketNumber: target.number},
  ]);
  recordHistory(records, target, [
    {
      type: 'mergedFrom',
      ticketId: source.id,
      ticketNumber: source.number,
      ticketTitle: source.title,
    },
  ]);
  const status = getClosingStatus(statuses, source.statusId);
  await applyTicketStatus(records, merged, status);
  if (source.hasFollowUp) {
    await applyFollowUp(records, source, null, caller.id);
    if (!target.hasFollowUp)
      await applyFollowUp(records, target, source.followUpDay, caller.id);
  }
  await startLongJob(records, 'moveMergedRecords', source.id);
};

const setTicketSpam: CommandHandler<'setTicketSpam'> = async (
  context,
  {id, isSpam},
) => {
  const {records} = context;
  const [ticket, statuses] = await Promise.all([
    context.getVisible('tickets', id),
    records.listAll(STATUSES_QUERY),
  ]);
  if (ticket.isSpam === isSpam) return;
  const {fields, status} = getSpamChange(ticket, isSpam, statuses);
  const updated = records.update('tickets', ticket, fields);
  recordHistory(records, updated, [{type: 'spamChanged', isSpam}]);
  await applyTicketStatus(records, updated, status);
};

const setTicketFollowUp: CommandHandler<'setTicketFollowUp'> = async (
  context,
  update,
) => {
  const {records, caller} = context;
  const ticket = await context.getVisible('tickets', update.id);
  const {followUpDay} = context.mergeUpdate(ticket, update);
  if (followUpDay === undefined) return;
  assertInWorkflow(ticket);
  await applyFollowUp(records, ticket, followUpDay, caller.id);
  recordHistory(records, ticket, [{type: 'followUpChanged', followUpDay}]);
};

export const triageHandlers = {mergeTicket, setTicketSpam, setTicketFollowUp};
