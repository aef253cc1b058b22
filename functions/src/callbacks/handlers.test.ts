import {
  buildCallbackPayload,
  createCallback,
  requestCallback,
} from '@servitakt/dev/testing/callbackFactories';
import {
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {addPortalCustomer} from '@servitakt/dev/testing/portalFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {buildTicketPayload} from '@servitakt/dev/testing/ticketFactories';
import {
  addDepartmentUser,
  createDepartment,
} from '@servitakt/dev/testing/userFactories';
import {buildFieldUpdate, type Customer} from '@servitakt/domain';

let tenant: TestTenant;
let customer: Customer;

beforeEach(async () => {
  tenant = await TestTenant.create();
  const {id: departmentId} = await createDepartment(tenant, 'Service');
  customer = await createCustomer(tenant, {departmentId});
});

test("another department's callback counts as missing", async () => {
  const {id} = await createCallback(tenant, {customerId: customer.id});
  const technician = await addDepartmentUser(tenant, 'technician');

  expect(
    await tenant.tryCommand('setCallbackDone', {id, done: true}, technician),
  ).toMatchObject({failure: {kind: 'notFound'}});
});

test('the contact must belong to the customer', async () => {
  const {id: contactId} = await createContact(tenant, customer.id);

  expect(
    await tenant.tryCommand(
      'createCallback',
      buildCallbackPayload({contactId}),
    ),
  ).toMatchObject({failure: {rule: 'contactOfOtherCustomer'}});
});

test('the history row follows a callback to its customer', async () => {
  const callback = await createCallback(tenant);

  await tenant.runCommand(
    'updateCallback',
    buildFieldUpdate(callback, {customerId: customer.id}),
  );

  expect(await tenant.listRecords('customerEvents')).toMatchObject([
    {
      subjectId: callback.id,
      customerId: customer.id,
      departmentId: customer.departmentId,
    },
  ]);
});

test("a callback follows its customer's name and department", async () => {
  const {id} = await createCallback(tenant, {customerId: customer.id});

  await tenant.runCommand(
    'updateCustomer',
    buildFieldUpdate(customer, {name: 'Berger & Co.', departmentId: 'none'}),
  );

  expect(await tenant.getRecord('callbacks', id)).toMatchObject({
    customerName: 'Berger & Co.',
    departmentId: 'none',
  });
});

test('undoing clears doneAt', async () => {
  const {id} = await createCallback(tenant);
  await tenant.runCommand('setCallbackDone', {id, done: true});

  await tenant.runCommand('setCallbackDone', {id, done: false});

  expect(await tenant.getRecord('callbacks', id)).toMatchObject({
    done: false,
    doneAt: null,
  });
});

test('converting creates a ticket with source=call and completes the callback', async () => {
  const {id: callbackId} = await createCallback(tenant);
  const payload = {...buildTicketPayload(), callbackId};

  await tenant.runCommand('convertCallback', payload);

  expect(await tenant.getRecord('tickets', payload.id)).toMatchObject({
    source: 'call',
  });
  expect(await tenant.getRecord('callbacks', callbackId)).toMatchObject({
    done: true,
    ticketId: payload.id,
  });
});

test('a callback is converted only once', async () => {
  const {id: callbackId} = await createCallback(tenant);
  await tenant.runCommand('convertCallback', {
    ...buildTicketPayload(),
    callbackId,
  });

  expect(
    await tenant.tryCommand('convertCallback', {
      ...buildTicketPayload(),
      callbackId,
    }),
  ).toMatchObject({failure: {rule: 'callbackAlreadyConverted'}});
});

test('a portal request notifies dispatchers and admins, not technicians', async () => {
  const dispatcher = await tenant.addUser('dispatcher');
  await tenant.addUser('technician');

  await requestCallback(tenant, (await addPortalCustomer(tenant)).user);

  const notifications = await tenant.listRecords('notifications');
  expect(notifications.map(({ownerId}) => ownerId).sort()).toEqual(
    [dispatcher.id, tenant.admin.id].sort(),
  );
});

test('a portal request cannot move to another customer', async () => {
  const callback = await requestCallback(
    tenant,
    (await addPortalCustomer(tenant)).user,
  );

  expect(
    await tenant.tryCommand(
      'updateCallback',
      buildFieldUpdate(callback, {customerId: customer.id, contactId: null}),
    ),
  ).toMatchObject({failure: {rule: 'callbackCustomerFixed'}});
});
