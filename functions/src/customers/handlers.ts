import {
  assertRule,
  buildContact,
  buildCustomer,
  buildQuery,
  canSeeDepartment,
  CUSTOMER_NUMBER_OFFSET,
  customerQueries,
  FailureError,
  NO_DEPARTMENT,
} from '@servitakt/domain';
import type {CommandContext, CommandHandler} from '../commands/CommandContext';

async function assertDepartmentVisible(
  {records, caller}: CommandContext,
  departmentId: string,
): Promise<void> {
  if (!canSeeDepartment(caller, departmentId))
    throw new FailureError({kind: 'notFound'});
  if (departmentId !== NO_DEPARTMENT)
    await records.get('departments', departmentId);
}

/** Mail intake needs each domain to identify one customer. */
async function assertMailDomainUnused(
  {records}: CommandContext,
  mailDomain: string,
): Promise<void> {
  const customers = await records.listPage(
    buildQuery(customerQueries.customersByMailDomain, {
      contains: mailDomain,
      pageSize: 1,
    }),
  );
  assertRule('mailDomainInUse', customers.length === 0);
}

const createCustomer: CommandHandler<'createCustomer'> = async (
  context,
  payload,
) => {
  const {records} = context;
  await Promise.all([
    assertDepartmentVisible(context, payload.departmentId),
    ...payload.mailDomains.map(mailDomain =>
      assertMailDomainUnused(context, mailDomain),
    ),
  ]);
  const number =
    CUSTOMER_NUMBER_OFFSET + (await records.allocateNumber('customers'));
  records.create('customers', buildCustomer({...payload, number}));
};

const createContact: CommandHandler<'createContact'> = async (
  context,
  payload,
) => {
  const customer = await context.getVisible('customers', payload.customerId);
  context.records.create('contacts', buildContact(payload, customer));
};

export const customerHandlers = {createCustomer, createContact};
