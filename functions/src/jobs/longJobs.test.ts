import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {buildFieldUpdate, buildNoteEntry} from '@servitakt/domain';
import {RECORDS_PER_TRANSACTION} from './longJobs';

async function changeCustomerOfTicket(noteCount: number) {
  const tenant = await TestTenant.create();
  const customer = await createCustomer(tenant);
  const ticket = await createTicket(tenant);
  await tenant.changeRecords(records => {
    for (let index = 0; index < noteCount; index++) {
      records.create(
        'ticketEntries',
        buildNoteEntry(
          {id: records.generateId(), ticket, author: null},
          {body: 'Note'},
        ),
      );
    }
  });
  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {customerId: customer.id}),
  );
  return {tenant, customer};
}

test('a small job completes inside its command', async () => {
  const {tenant, customer} = await changeCustomerOfTicket(3);

  const entries = await tenant.listRecords('ticketEntries');

  expect(new Set(entries.map(({customerId}) => customerId))).toEqual(
    new Set([customer.id]),
  );
});

test('the trigger advances a large job to its end', async () => {
  const {tenant, customer} = await changeCustomerOfTicket(
    2.5 * RECORDS_PER_TRANSACTION,
  );

  await tenant.waitForLongJobs();

  const entries = await tenant.listRecords('ticketEntries');
  expect(new Set(entries.map(({customerId}) => customerId))).toEqual(
    new Set([customer.id]),
  );
});
