import type {CommandHandler} from '../commands/CommandContext';
import {recordHistory} from '../tickets/recordHistory';
import {stopResponseClock} from './stopResponseClock';

const setDefaultSlaPolicy: CommandHandler<'setDefaultSlaPolicy'> = (
  {records, tenant},
  settings,
) => {
  records.update('tenants', tenant, settings);
  return Promise.resolve();
};

const recordTicketResponse: CommandHandler<'recordTicketResponse'> = async (
  context,
  {id},
) => {
  const ticket = await context.getVisible('tickets', id);
  if (ticket.sla?.response.completedAt !== null) return;
  stopResponseClock(context.records, ticket);
  recordHistory(context.records, ticket, [{type: 'responseRecorded'}]);
};

export const slaHandlers = {setDefaultSlaPolicy, recordTicketResponse};
