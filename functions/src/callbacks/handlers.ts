import {
  assertRule,
  deriveCallbackCustomer,
  deriveConversionFields,
  deriveDoneFields,
  type CallbackFields,
  type Customer,
} from '@servitakt/domain';
import type {CommandContext, CommandHandler} from '../commands/CommandContext';
import {startLongJob} from '../jobs/longJobs';
import {readReferences} from '../tickets/readReferences';
import {openTicket} from '../tickets/TicketIntake';
import {addCallback} from './addCallback';

/** Returns the customer that `customerId` names, after checking that `contactId` belongs to it. */
async function readCustomer(
  context: CommandContext,
  {customerId, contactId}: CallbackFields,
): Promise<Customer | null> {
  const [customer, contact] = await Promise.all([
    context.getVisibleOrNull('customers', customerId),
    context.getVisibleOrNull('contacts', contactId),
  ]);
  assertRule(
    'contactOfOtherCustomer',
    !contact || contact.customerId === customerId,
  );
  return customer;
}

const createCallback: CommandHandler<'createCallback'> = async (
  context,
  payload,
) => {
  addCallback(
    context.records,
    {...payload, source: 'manual', topic: ''},
    await readCustomer(context, payload),
  );
};

const updateCallback: CommandHandler<'updateCallback'> = async (
  context,
  update,
) => {
  const {records} = context;
  const callback = await context.getVisible('callbacks', update.id);
  const changes = context.mergeUpdate(callback, update);
  // Another customer's portal would show the request.
  assertRule(
    'callbackCustomerFixed',
    callback.source !== 'portal' || changes.customerId === undefined,
  );
  const customer = await readCustomer(context, {...callback, ...changes});
  records.update('callbacks', callback, {
    ...changes,
    ...deriveCallbackCustomer(customer),
  });
  await startLongJob(records, 'refreshCallbackEvent', callback.id);
};

const setCallbackDone: CommandHandler<'setCallbackDone'> = async (
  context,
  {id, done},
) => {
  const {records} = context;
  const callback = await context.getVisible('callbacks', id);
  records.update(
    'callbacks',
    callback,
    deriveDoneFields(callback, done, records.now),
  );
};

const convertCallback: CommandHandler<'convertCallback'> = async (
  context,
  {callbackId, ...fields},
) => {
  const {records} = context;
  const callback = await context.getVisible('callbacks', callbackId);
  records.update(
    'callbacks',
    callback,
    deriveConversionFields(callback, fields.id, records.now),
  );
  await openTicket(
    records,
    {...fields, source: 'call', requesterEmail: null},
    readReferences(context, fields, null),
  );
};

export const callbackHandlers = {
  createCallback,
  updateCallback,
  setCallbackDone,
  convertCallback,
};
