import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import type {AuditEntry} from '@servitakt/domain';

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});

async function listEntries(
  filter: Pick<AuditEntry, 'cause' | 'isDerived'>,
): Promise<AuditEntry[]> {
  const entries = await tenant.listRecords('auditEntries');
  return entries.filter(
    ({cause, isDerived}) =>
      cause === filter.cause && isDerived === filter.isDerived,
  );
}

test('a command has one primary entry', async () => {
  const {id} = await createTicket(tenant);

  expect(
    await listEntries({cause: 'createTicket', isDerived: false}),
  ).toMatchObject([{entity: 'tickets', entityId: id}]);
});

test("a long job's changes are derived entries of the same transaction", async () => {
  const {id} = await createTicket(tenant);
  const cause = 'deleteWorkflowStatus';

  await tenant.runCommand(cause, {id: 'new', targetStatusId: 'inProgress'});

  const [primaryEntry] = await listEntries({cause, isDerived: false});
  expect(await listEntries({cause, isDerived: true})).toContainEqual(
    expect.objectContaining({
      entityId: id,
      transactionId: primaryEntry?.transactionId,
    }),
  );
});

test('a mail that opens a ticket has one primary entry', async () => {
  const mailbox = await connectMailbox(tenant);

  await mailbox.receive({
    from: {name: 'Eva Berger', address: 'eva@kanzlei.example'},
    subject: 'Printer',
    text: 'It does not print.',
  });

  expect(
    await listEntries({cause: 'importMails', isDerived: false}),
  ).toMatchObject([{entity: 'tickets'}]);
});
