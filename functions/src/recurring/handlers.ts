import {
  assertRule,
  DEFAULT_ESTIMATED_MINUTES,
  deriveScheduleFields,
  getCalendarDay,
  getCustomerScope,
  type CustomerScope,
  type RecurringTicketFields,
  type TicketFields,
} from '@servitakt/domain';
import type {CommandContext, CommandHandler} from '../commands/CommandContext';
import {readReferences} from '../tickets/readReferences';

function buildTicketFields(template: RecurringTicketFields): TicketFields {
  return {
    ...template,
    contactId: null,
    estimatedMinutes: DEFAULT_ESTIMATED_MINUTES,
  };
}

/** Checks the references as for a ticket. `previous` is null for a new template. */
async function readScope(
  context: CommandContext,
  template: RecurringTicketFields,
  previous: RecurringTicketFields | null,
): Promise<CustomerScope> {
  const {customer, assignee} = await readReferences(
    context,
    buildTicketFields(template),
    previous && buildTicketFields(previous),
  );
  assertRule(
    'assigneeUnavailable',
    (assignee?.id ?? null) === template.assigneeId,
  );
  return getCustomerScope(customer);
}

const createRecurringTicket: CommandHandler<'createRecurringTicket'> = async (
  context,
  payload,
) => {
  const {records} = context;
  records.create('recurringTickets', {
    ...payload,
    ...(await readScope(context, payload, null)),
    ...deriveScheduleFields(payload, getCalendarDay(records.now)),
  });
};

const updateRecurringTicket: CommandHandler<'updateRecurringTicket'> = async (
  context,
  update,
) => {
  const {records} = context;
  const before = await context.getVisible('recurringTickets', update.id);
  const changes = context.mergeUpdate(before, update);
  const fields = {...before, ...changes};
  const isRescheduled = ['interval', 'startDay', 'isPaused'].some(
    field => field in changes,
  );
  records.update('recurringTickets', before, {
    ...changes,
    ...(await readScope(context, fields, before)),
    ...(isRescheduled &&
      deriveScheduleFields(fields, getCalendarDay(records.now))),
  });
};

const deleteRecurringTicket: CommandHandler<'deleteRecurringTicket'> = async (
  context,
  {id},
) => {
  const template = await context.getVisible('recurringTickets', id);
  context.records.delete('recurringTickets', template);
};

export const recurringHandlers = {
  createRecurringTicket,
  updateRecurringTicket,
  deleteRecurringTicket,
};
