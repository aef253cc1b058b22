import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {waitForMailTo} from '@servitakt/dev/testing/capturedMail';
import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {
  addDepartmentUser,
  createDepartment,
  updateUser,
} from '@servitakt/dev/testing/userFactories';
import {buildFieldUpdate, type Ticket, type User} from '@servitakt/domain';
import {parseMail} from '../mail/parseMail';
import * as outbox from '../outbox/outbox';
import {notifyUsers} from './notifyUsers';
import {notifyOfMail} from './ticketNotifications';

let tenant: TestTenant;
let technician: User;

beforeEach(async () => {
  tenant = await TestTenant.create();
  technician = await tenant.addUser('technician');
});

afterEach(() => jest.restoreAllMocks());

function createAssignedTicket(caller?: User) {
  return createTicket(
    tenant,
    {title: 'VPN is down', assigneeId: technician.id},
    caller,
  );
}

async function listKinds() {
  return (await tenant.listRecords('notifications')).map(
    ({content}) => content.kind,
  );
}

function addNote(ticket: Ticket, author: User) {
  return tenant.runCommand(
    'addTicketNote',
    {id: randomUUID(), ticketId: ticket.id, body: 'Checked'},
    author,
  );
}

test('creating a ticket for a colleague notifies them', async () => {
  const ticket = await createAssignedTicket();

  expect(await tenant.listRecords('notifications')).toMatchObject([
    {
      ownerId: technician.id,
      ticketId: ticket.id,
      isRead: false,
      content: {
        kind: 'ticketAssigned',
        authorName: tenant.admin.name,
        ticketNumber: 1,
        ticketTitle: 'VPN is down',
      },
    },
  ]);
});

test('assigning an existing ticket notifies the assignee', async () => {
  const ticket = await createTicket(tenant);

  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {assigneeId: technician.id}),
  );

  expect(await listKinds()).toEqual(['ticketAssigned']);
});

test("a user's own assignment and note notify nobody", async () => {
  await addNote(await createAssignedTicket(technician), technician);

  expect(await listKinds()).toEqual([]);
});

test("a colleague's note notifies the assignee", async () => {
  await addNote(await createAssignedTicket(technician), tenant.admin);

  expect(await listKinds()).toEqual(['noteAdded']);
});

test('a deactivated assignee is not notified', async () => {
  const ticket = await createAssignedTicket(technician);
  await updateUser(tenant, technician.id, {active: false});

  await addNote(ticket, tenant.admin);

  expect(await listKinds()).toEqual([]);
});

test('a successor is notified of the tickets handed over, without mail', async () => {
  await createAssignedTicket(technician);
  const successor = await tenant.addUser('technician');
  const queueMail = jest.spyOn(outbox, 'queueMail');

  await tenant.runCommand('deactivateUser', {
    id: technician.id,
    successorId: successor.id,
  });

  expect(await tenant.listRecords('notifications')).toMatchObject([
    {ownerId: successor.id},
  ]);
  expect(queueMail).not.toHaveBeenCalled();
});

test('a user outside the department is not notified', async () => {
  const {id} = await addDepartmentUser(tenant, 'technician');

  await tenant.changeRecords(records =>
    notifyUsers(records, [id], {
      departmentId: 'support',
      content: {
        kind: 'mailBounced',
        ticketNumber: 1,
        ticketTitle: 'VPN is down',
      },
    }),
  );

  expect(await listKinds()).toEqual([]);
});

test("a notification follows its ticket to another customer's department", async () => {
  const ticket = await createAssignedTicket();
  const {id: departmentId} = await createDepartment(tenant, 'Support');
  const {id: customerId} = await createCustomer(tenant, {departmentId});

  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {customerId}),
  );

  expect(await tenant.listRecords('notifications')).toMatchObject([
    {customerId, departmentId},
  ]);
});

test('a notification follows its customer to another department', async () => {
  const customer = await createCustomer(tenant);
  await createTicket(tenant, {
    customerId: customer.id,
    assigneeId: technician.id,
  });
  const {id: departmentId} = await createDepartment(tenant, 'Support');

  await tenant.runCommand(
    'updateCustomer',
    buildFieldUpdate(customer, {departmentId}),
  );

  expect(await tenant.listRecords('notifications')).toMatchObject([
    {departmentId},
  ]);
});

test("a customer's imported reply notifies the assignee", async () => {
  await tenant.runCommand('setIncomingDispatch', {
    dispatchesIncomingTickets: false,
  });
  const mailbox = await connectMailbox(tenant);
  const mail = {from: 'Anna Berger <anna@kunde.example>', text: 'Jammed'};
  await mailbox.receive({
    ...mail,
    subject: 'Printer',
    messageId: '<first@kunde.example>',
  });
  const [ticket] = await tenant.listRecords('tickets');
  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket!, {assigneeId: technician.id}),
    technician,
  );

  await mailbox.receive({
    ...mail,
    subject: 'Re: Printer',
    inReplyTo: '<first@kunde.example>',
  });

  expect(await tenant.listRecords('notifications')).toMatchObject([
    {content: {kind: 'customerReplied', authorName: 'Anna Berger'}},
  ]);
});

test.each([
  ['11-bounce-closed-ticket.eml', false, ['mailBounced']],
  ['12-customer-reply-closed-ticket.eml', true, ['customerReplied']],
  ['12-customer-reply-closed-ticket.eml', false, []],
  ['10-auto-reply-closed-ticket.eml', true, []],
])(
  '%s with isFromCustomer=%s yields %j',
  async (fileName, isFromCustomer, expectedKinds) => {
    const ticket = await createAssignedTicket(technician);
    const source = readFileSync(join(__dirname, '../mail/fixtures', fileName));
    const mail = await parseMail(tenant.id, {
      source,
      size: source.length,
      receivedAt: 0,
    });

    await tenant.changeRecords(records =>
      notifyOfMail(records, ticket, mail, isFromCustomer),
    );

    expect(await listKinds()).toEqual(expectedKinds);
  },
);

test("the alert mail is in the recipient's language and links to the ticket", async () => {
  const {id} = technician;
  await tenant.changeRecords(records =>
    records.create('preferences', {
      id,
      ownerId: id,
      language: 'de',
      theme: 'system',
    }),
  );

  const ticket = await createAssignedTicket();

  expect(await waitForMailTo(technician.email)).toMatchObject({
    subject: 'Test Admin hat Ihnen ein Ticket zugewiesen: #1 · VPN is down',
    text: expect.stringContaining(`servitakt://tickets/${ticket.id}`),
  });
});

test('a kind that is turned off for mail is stored but not mailed', async () => {
  const {id} = technician;
  await tenant.changeRecords(records =>
    records.create('notificationSettings', {
      id,
      ownerId: id,
      device: {},
      mail: {ticketAssigned: false},
    }),
  );
  const queueMail = jest.spyOn(outbox, 'queueMail');

  await createAssignedTicket();

  expect(await listKinds()).toEqual(['ticketAssigned']);
  expect(queueMail).not.toHaveBeenCalled();
});
