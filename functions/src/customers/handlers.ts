import {
  buildContact,
  buildCustomer,
  deriveContactFields,
  deriveCustomerFields,
} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';
import {recordCustomerEvent} from '../history/recordCustomerEvent';
import {startLongJob} from '../jobs/longJobs';
import {
  revokeContactAccess,
  revokeCustomerAccesses,
} from '../portal/revokeAccess';
import {
  allocateCustomerNumber,
  assertCustomerChangesValid,
} from './customerChecks';

const createCustomer: CommandHandler<'createCustomer'> = async (
  context,
  payload,
) => {
  const {records} = context;
  await assertCustomerChangesValid(context, payload.id, payload);
  const number = payload.number ?? (await allocateCustomerNumber(records));
  records.create('customers', buildCustomer({...payload, number}));
};

const updateCustomer: CommandHandler<'updateCustomer'> = async (
  context,
  update,
) => {
  const {records} = context;
  const before = await context.getVisible('customers', update.id);
  const changes = context.mergeUpdate(before, update);
  await assertCustomerChangesValid(context, before.id, changes);
  const fields = {
    ...before,
    ...changes,
    number: changes.number ?? before.number,
  };
  records.update('customers', before, {
    ...fields,
    ...deriveCustomerFields(fields),
  });
  if (changes.departmentId)
    await startLongJob(records, 'refreshCustomerScope', before.id);
  else if (changes.name)
    await startLongJob(records, 'refreshCustomerName', before.id);
};

const setCustomerArchived: CommandHandler<'setCustomerArchived'> = async (
  context,
  {id, isArchived},
) => {
  const customer = await context.getVisible('customers', id);
  context.records.update('customers', customer, {isArchived});
  if (isArchived) await revokeCustomerAccesses(context.records, id);
};

const createContact: CommandHandler<'createContact'> = async (
  context,
  payload,
) => {
  const {records} = context;
  const customer = await context.getVisible('customers', payload.customerId);
  const contact = records.create('contacts', buildContact(payload, customer));
  recordCustomerEvent(
    records,
    {...contact, title: contact.name},
    {type: 'contactAdded'},
  );
};

const updateContact: CommandHandler<'updateContact'> = async (
  context,
  update,
) => {
  const {records} = context;
  const contact = await context.getVisible('contacts', update.id);
  const customer = await context.getVisible('customers', contact.customerId);
  const changes = context.mergeUpdate(contact, update);
  records.update('contacts', contact, {
    ...changes,
    ...deriveContactFields({...contact, ...changes}, customer),
  });
  if (changes.name)
    await startLongJob(records, 'refreshContactName', contact.id);
};

const setContactArchived: CommandHandler<'setContactArchived'> = async (
  context,
  {id, isArchived},
) => {
  const contact = await context.getVisible('contacts', id);
  context.records.update('contacts', contact, {isArchived});
  if (isArchived) await revokeContactAccess(context.records, id);
};

export const customerHandlers = {
  createCustomer,
  updateCustomer,
  setCustomerArchived,
  createContact,
  updateContact,
  setContactArchived,
};
