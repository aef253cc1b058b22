import {
  connectMailbox,
  type ConnectedMailbox,
} from '@servitakt/dev/mail/connectMailbox';
import {
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';

const MAIL = {from: 'anna@berger.example', subject: 'Printer', text: 'Jammed'};

let tenant: TestTenant;
let mailbox: ConnectedMailbox;

beforeEach(async () => {
  tenant = await TestTenant.create();
  mailbox = await connectMailbox(tenant);
});

test("a ticket created by mail appears in the customer's history", async () => {
  const customer = await createCustomer(tenant, {
    mailDomains: ['berger.example'],
  });

  await mailbox.receive(MAIL);

  expect(await tenant.listRecords('customerEvents')).toMatchObject([
    {customerId: customer.id, details: {type: 'ticketCreated', source: 'mail'}},
  ]);
});

test('an active contact outranks an archived one with the same address', async () => {
  const customer = await createCustomer(tenant);
  const archivedContact = await createContact(tenant, customer.id, {
    name: 'Anna Albers',
    email: MAIL.from,
  });
  const activeContact = await createContact(tenant, customer.id, {
    name: 'Anna Berger',
    email: MAIL.from,
  });
  await tenant.runCommand('setContactArchived', {
    id: archivedContact.id,
    isArchived: true,
  });

  await mailbox.receive(MAIL);

  expect(await tenant.listRecords('tickets')).toMatchObject([
    {contactId: activeContact.id},
  ]);
});
