import {
  assertRule,
  buildQuery,
  canSeeDepartment,
  CUSTOMER_NUMBER_OFFSET,
  customerQueries,
  FailureError,
  NO_DEPARTMENT,
  type CustomerFields,
} from '@servitakt/domain';
import type {CommandContext} from '../commands/CommandContext';
import type {RecordTransaction} from '../records/RecordTransaction';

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
async function assertMailDomainAvailable(
  records: RecordTransaction,
  customerId: string,
  mailDomain: string,
): Promise<void> {
  const [owner] = await records.listPage(
    buildQuery(customerQueries.customersByMailDomain, {
      contains: mailDomain,
      pageSize: 1,
    }),
  );
  assertRule('mailDomainInUse', !owner || owner.id === customerId);
}

async function isNumberAvailable(
  records: RecordTransaction,
  number: number,
): Promise<boolean> {
  const owners = await records.listPage(
    buildQuery(customerQueries.customersByNumber, {
      equals: {number},
      pageSize: 1,
    }),
  );
  return owners.length === 0;
}

/** Checks the new values in `changes` against the tenant's other records. */
export async function assertCustomerChangesValid(
  context: CommandContext,
  customerId: string,
  {departmentId, number, mailDomains = []}: Partial<CustomerFields>,
): Promise<void> {
  const {records} = context;
  if (departmentId) await assertDepartmentVisible(context, departmentId);
  if (number)
    assertRule('customerNumberInUse', await isNumberAvailable(records, number));
  await Promise.all(
    mailDomains.map(mailDomain =>
      assertMailDomainAvailable(records, customerId, mailDomain),
    ),
  );
}

/** Skips the numbers that users have entered themselves. */
export async function allocateCustomerNumber(
  records: RecordTransaction,
): Promise<number> {
  for (;;) {
    const number =
      CUSTOMER_NUMBER_OFFSET + (await records.allocateNumber('customers'));
    if (await isNumberAvailable(records, number)) return number;
  }
}
