import {composeMail} from '@servitakt/dev/mail/composeMail';
import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {
  addNetworkTechnician,
  createNetworkCategory,
} from '@servitakt/dev/testing/dispatchFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {updateUser} from '@servitakt/dev/testing/userFactories';
import {buildFieldUpdate, type User} from '@servitakt/domain';
import {applyPlan} from '../plans/applyPlan';

jest.mock('firebase-functions/logger');

let tenant: TestTenant;
let categoryId: string;
let anna: User;
let ben: User;

beforeEach(async () => {
  tenant = await TestTenant.create();
  categoryId = await createNetworkCategory(tenant);
  anna = await addNetworkTechnician(tenant, 'Anna');
  ben = await addNetworkTechnician(tenant, 'Ben');
});

function createAutoTicket(caller?: User) {
  return createTicket(tenant, {categoryId, isAutoAssigned: true}, caller);
}

async function receiveMails(mailCount: number) {
  const mailbox = await connectMailbox(tenant);
  const mails = Array.from({length: mailCount}, (_, index) =>
    composeMail({
      from: 'it@kunde.example',
      to: mailbox.address,
      subject: `VPN ${index}`,
    }),
  );
  await mailbox.deliver(...(await Promise.all(mails)));
  await mailbox.poll();
}

async function listAssigneeNames() {
  const tickets = await tenant.listRecords('tickets');
  return tickets.map(({assigneeName}) => assigneeName).sort();
}

describe('a new ticket set to automatic', () => {
  test('goes to the technician with less open work, and stores why', async () => {
    await createTicket(tenant, {assigneeId: anna.id, estimatedMinutes: 1800});

    const ticket = await createAutoTicket();

    expect(ticket.assigneeId).toBe(ben.id);
    expect((await tenant.listRecords('ticketEntries')).at(-1)).toMatchObject({
      events: [
        {
          decision: {
            candidates: [
              {name: 'Ben', freeCapacity: 1},
              {name: 'Anna', freeCapacity: 0.25},
            ],
            exclusions: [{userId: tenant.admin.id, reason: 'noMatchingSkill'}],
          },
        },
      ],
    });
  });

  test('disregards closed tickets', async () => {
    const finished = await createTicket(tenant, {
      assigneeId: ben.id,
      estimatedMinutes: 1800,
    });
    await moveTicket(tenant, finished, ['inProgress', 'closed']);
    await createTicket(tenant, {assigneeId: anna.id});

    expect((await createAutoTicket()).assigneeId).toBe(ben.id);
  });

  test('passes over an inactive user', async () => {
    await updateUser(tenant, anna.id, {active: false});

    expect((await createAutoTicket()).assigneeId).toBe(ben.id);
  });

  test('notifies its assignee without an author', async () => {
    await createAutoTicket();

    expect(await tenant.listRecords('notifications')).toMatchObject([
      {ownerId: anna.id, content: {kind: 'ticketAssigned', authorName: null}},
    ]);
  });

  test('stays unassigned and notifies the dispatchers if nobody is eligible', async () => {
    await updateUser(tenant, anna.id, {skills: []});
    await updateUser(tenant, ben.id, {skills: []});

    const ticket = await createAutoTicket(anna);

    expect(ticket.assigneeId).toBeNull();
    expect(await tenant.listRecords('notifications')).toMatchObject([
      {ownerId: tenant.admin.id, content: {kind: 'dispatchFailed'}},
    ]);
  });

  test('stays unassigned in Essential', async () => {
    await applyPlan(tenant.dependencies, tenant.id, 'essential');

    expect((await createAutoTicket()).assigneeId).toBeNull();
  });
});

test('workloads follow a reassignment and a new estimate', async () => {
  const ticket = await createTicket(tenant, {assigneeId: anna.id});

  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {assigneeId: ben.id, estimatedMinutes: 90}),
  );

  expect(
    await Promise.all(
      [anna, ben].map(({id}) => tenant.getRecord('workloads', id)),
    ),
  ).toMatchObject([
    {openMinutes: 0, openTicketCount: 0},
    {openMinutes: 90, openTicketCount: 1},
  ]);
});

describe('mail tickets', () => {
  test('of one batch spread over the team', async () => {
    await receiveMails(4);

    expect(await listAssigneeNames()).toEqual(['Anna', 'Anna', 'Ben', 'Ben']);
  });

  test('stay unassigned once an admin has switched dispatch off', async () => {
    await tenant.runCommand('setIncomingDispatch', {
      dispatchesIncomingTickets: false,
    });

    await receiveMails(1);

    expect(await listAssigneeNames()).toEqual([null]);
  });
});

describe('dispatchTicket', () => {
  test('spreads concurrent commands over the team', async () => {
    const ticketIds: string[] = [];
    for (let index = 0; index < 4; index++)
      ticketIds.push((await createTicket(tenant, {categoryId})).id);

    await Promise.all(
      ticketIds.map(id =>
        tenant.runCommand('dispatchTicket', {id, baseAssigneeId: null}),
      ),
    );

    expect(await listAssigneeNames()).toEqual(['Anna', 'Anna', 'Ben', 'Ben']);
  });

  test('does not count the ticket against its present assignee', async () => {
    await createTicket(tenant, {assigneeId: anna.id, estimatedMinutes: 30});
    const {id} = await createTicket(tenant, {categoryId, assigneeId: ben.id});

    await tenant.runCommand('dispatchTicket', {id, baseAssigneeId: ben.id});

    expect((await tenant.getRecord('tickets', id)).assigneeId).toBe(ben.id);
  });

  test('reports a conflict if the ticket was assigned while it was queued', async () => {
    const {id} = await createTicket(tenant, {categoryId, assigneeId: ben.id});

    expect(
      await tenant.tryCommand('dispatchTicket', {id, baseAssigneeId: null}),
    ).toMatchObject({conflicts: [{field: 'assigneeId', serverValue: ben.id}]});
  });

  test("rejects a technician who dispatches a colleague's ticket", async () => {
    const {id} = await createTicket(tenant, {assigneeId: ben.id});

    expect(
      await tenant.tryCommand(
        'dispatchTicket',
        {id, baseAssigneeId: ben.id},
        anna,
      ),
    ).toMatchObject({failure: {kind: 'permissionDenied'}});
  });
});
