import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {buildFieldUpdate} from '@servitakt/domain';

const CATEGORY = {
  id: 'network',
  name: 'Network',
  skills: ['Routing'],
  keywords: ['VPN'],
};

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
  await tenant.runCommand('createTicketCategory', CATEGORY);
});

test('a ticket copies the name and skills of its category', async () => {
  expect(await createTicket(tenant, {categoryId: CATEGORY.id})).toMatchObject({
    categoryName: 'Network',
    requiredSkills: ['Routing'],
  });
});

test('a ticket with a deleted category is created without one', async () => {
  await tenant.runCommand('deleteTicketCategory', {id: CATEGORY.id});

  const ticket = await createTicket(tenant, {categoryId: CATEGORY.id});

  expect(ticket.categoryId).toBeNull();
});

test('a category change is recorded in the ticket history', async () => {
  const ticket = await createTicket(tenant);

  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {categoryId: CATEGORY.id}),
  );

  expect((await tenant.listRecords('ticketEntries')).at(-1)).toMatchObject({
    events: [{type: 'categoryChanged', categoryName: 'Network'}],
  });
});

test('updating a category updates its tickets', async () => {
  const {id} = await createTicket(tenant, {categoryId: CATEGORY.id});

  await tenant.runCommand(
    'updateTicketCategory',
    buildFieldUpdate(CATEGORY, {name: 'LAN', skills: []}),
  );

  expect(await tenant.getRecord('tickets', id)).toMatchObject({
    categoryName: 'LAN',
    requiredSkills: [],
  });
});

test('deleting a category clears it from its tickets', async () => {
  const {id} = await createTicket(tenant, {categoryId: CATEGORY.id});

  await tenant.runCommand('deleteTicketCategory', {id: CATEGORY.id});

  expect(await tenant.getRecord('tickets', id)).toMatchObject({
    categoryId: null,
    categoryName: null,
    requiredSkills: [],
  });
});

test('a name in use is rejected', async () => {
  expect(
    await tenant.tryCommand('createTicketCategory', {...CATEGORY, id: 'copy'}),
  ).toMatchObject({failure: {rule: 'categoryNameInUse'}});
});

test('a mail with a keyword opens a ticket of that category', async () => {
  const mailbox = await connectMailbox(tenant);

  await mailbox.receive({
    from: {name: 'Eva Berger', address: 'eva@kanzlei.example'},
    subject: 'VPN is down',
    text: 'Since this morning.',
  });

  expect(await tenant.listRecords('tickets')).toMatchObject([
    {categoryId: CATEGORY.id, requiredSkills: ['Routing']},
  ]);
});
