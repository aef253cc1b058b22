import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {updateUser} from '@servitakt/dev/testing/userFactories';
import type {Ticket, User} from '@servitakt/domain';

let tenant: TestTenant;
let technician: User;
let closedTicket: Ticket;

beforeEach(async () => {
  tenant = await TestTenant.create();
  technician = await tenant.addUser('technician');
  const ticket = await createTicket(tenant, {assigneeId: technician.id});
  closedTicket = await moveTicket(tenant, ticket, ['inProgress', 'closed']);
});

function reopenTicket(): Promise<Ticket> {
  return moveTicket(tenant, closedTicket, ['inProgress']);
}

test('a reopened ticket keeps an available assignee', async () => {
  expect((await reopenTicket()).assigneeId).toBe(technician.id);
});

test("a reopened ticket goes to its deactivated assignee's successor", async () => {
  const {id: successorId} = await tenant.addUser('technician');
  await updateUser(tenant, technician.id, {active: false, successorId});

  expect((await reopenTicket()).assigneeId).toBe(successorId);
});

describe('without a successor', () => {
  beforeEach(() => updateUser(tenant, technician.id, {active: false}));

  test('a reopened ticket is unassigned', async () => {
    expect((await reopenTicket()).assigneeId).toBeNull();
  });

  test('the dispatchers are notified', async () => {
    const dispatcher = await tenant.addUser('dispatcher');

    await reopenTicket();

    const notifications = await tenant.listRecords('notifications');
    expect(
      notifications.filter(({ownerId}) => ownerId === dispatcher.id),
    ).toMatchObject([
      {ticketId: closedTicket.id, content: {kind: 'ticketUnassigned'}},
    ]);
  });
});
