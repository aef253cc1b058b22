import {canChangeAssignee, FailureError} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';
import {dispatchTickets} from './dispatchTickets';

const dispatchTicket: CommandHandler<'dispatchTicket'> = async (
  context,
  {id, baseAssigneeId},
) => {
  const {assigneeId} = await context.getVisible('tickets', id);
  if (assigneeId !== baseAssigneeId) {
    context.conflicts.push({
      field: 'assigneeId',
      serverValue: assigneeId,
      rejectedValue: null,
    });
    return;
  }
  // Whoever may release the ticket may hand it to dispatch.
  if (!canChangeAssignee(context.caller, assigneeId, null))
    throw new FailureError({kind: 'permissionDenied'});
  await dispatchTickets(context.records, [id]);
};

const setIncomingDispatch: CommandHandler<'setIncomingDispatch'> = (
  {records, tenant},
  settings,
) => {
  records.update('tenants', tenant, settings);
  return Promise.resolve();
};

export const dispatchHandlers = {dispatchTicket, setIncomingDispatch};
