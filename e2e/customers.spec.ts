import {
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {
  addDepartmentUser,
  createDepartment,
} from '@servitakt/dev/testing/userFactories';
import {buildFieldUpdate} from '@servitakt/domain';
import {expect, test} from './support/fixtures';

test('the form warns about a duplicate, refuses a free-mail domain and saves a site', async ({
  app,
  tenant,
}) => {
  await createCustomer(tenant, {name: 'Müller Bau GmbH'});
  await app.signInAs(tenant.admin);
  await app.openTab('Customers');
  await app.tapButton('New customer');

  await app.getField('Company name').fill('Mueller-Bau');
  await expect(app.getText(/May already exist: Müller Bau GmbH/)).toBeVisible();
  await app.tapButton('Add address');
  await app.getField('Street and number').fill('Hafenweg 1');
  await app.getField('Postcode').fill('21129');
  await app.getField('City').fill('Hamburg');
  await app.getField('Access notes').fill('Report at gate 2');
  await app.getField(app.t('customers.mailDomain')).fill('gmail.com');
  await app.tapButton('Save');
  await expect(
    app.getText(/gmail.com is a public mail provider/),
  ).toBeVisible();
  await app.getField(app.t('customers.mailDomain')).fill('mueller.example');
  await app.tapButton('Save');

  await expect(app.getText('K-10002 · Hamburg')).toBeVisible();
  await app.tapButton('Details');
  await expect(app.getText('Report at gate 2')).toBeVisible();
});

test('the form refuses a customer number that is in use', async ({
  app,
  tenant,
}) => {
  await createCustomer(tenant);
  await app.signInAs(tenant.admin);
  await app.openTab('Customers');
  await app.tapButton('New customer');
  await app.getField('Number').fill('10001');
  await app.getField('Company name').fill('Kanzlei Berger');
  await app.getText(/May already exist/).waitFor();

  await app.tapButton('Save');

  await expect(app.getText('Already belongs to Kanzlei Berger.')).toBeVisible();
});

test('an archived customer is offered in the picker only after it is restored', async ({
  app,
  tenant,
}) => {
  const customer = await createCustomer(tenant);
  await app.signInAs(tenant.admin);
  await app.openTab('Customers');
  await app.tapRow(customer.name);
  await app.tapButton('Details');
  await app.tapButton('Archive');
  await expect(app.getText(`Archive “${customer.name}”?`)).toBeVisible();
  await app.tapButton('Archive');
  await expect(app.getText('Archived')).toBeVisible();

  await app.open('/tickets/new');
  await app.tapButton(/^Customer: /);
  await expect(app.getText(app.t('customers.noMatchTitle'))).toBeVisible();

  await app.open('/customers');
  await app.tapButton('Archive');
  await app.tapRow(customer.name);
  await app.tapButton('Details');
  await app.tapButton('Restore');
  await app.tapButton('Ticket');
  await app.tapButton(/^Customer: /);
  await expect(app.getRow(customer.name)).toBeVisible();
});

test('a contact is found and edited offline, and the edit syncs', async ({
  app,
  tenant,
}) => {
  const customer = await createCustomer(tenant);
  const contact = await createContact(tenant, customer.id, {
    name: 'Petra Hansen',
  });
  await app.signInAs(tenant.admin);
  await app.openTab('Customers');
  await app.tapRow(customer.name);
  await app.tapButton('Contacts');
  await expect(app.getButton(/^Petra Hansen$/)).toBeVisible();
  await app.setOnline(false);
  await app.tapButton('Back');
  await app.tapButton(app.t('navigation.home'));

  await app.tapButton('Search');
  await app.getField('Tickets, customers, contacts').fill('hans');
  await expect(app.getText(app.t('search.offlineNotice'))).toBeVisible();
  await app.tapRow('Petra Hansen');
  await app.tapButton('Edit contact');
  await app.getField('Job title').fill('Reception');
  await app.tapButton('Save');
  await expect(app.getText(app.t('sync.pending'))).toBeVisible();
  await app.setOnline(true);

  await expect
    .poll(async () => (await tenant.getRecord('contacts', contact.id)).jobTitle)
    .toBe('Reception');
});

test("a moved customer's records leave the previous department's search and links", async ({
  app,
  tenant,
}) => {
  const technician = await addDepartmentUser(tenant, 'technician');
  const customer = await createCustomer(tenant, {
    departmentId: technician.departmentId!,
  });
  const contact = await createContact(tenant, customer.id);
  const ticket = await createTicket(tenant, {customerId: customer.id});
  await app.signInAs(technician);
  await app.tapButton('Search');
  await app.getField('Tickets, customers, contacts').fill('berger');
  for (const title of [contact.name, ticket.title, 'K-10001'])
    await expect(app.getRow(title)).toBeVisible();

  const {id: departmentId} = await createDepartment(tenant, 'Support');
  await tenant.runCommand(
    'updateCustomer',
    buildFieldUpdate(customer, {departmentId}),
  );

  await expect(app.getText(app.t('common.noMatchTitle'))).toBeVisible();
  for (const path of [
    `/customers/${customer.id}`,
    `/contacts/${contact.id}`,
    `/tickets/${ticket.id}`,
  ]) {
    await app.open(path);
    await expect(app.getText('No access')).toBeVisible();
  }
});
