import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {buildReplyPayload} from '@servitakt/dev/testing/replyFactories';
import {setSlaPolicy} from '@servitakt/dev/testing/slaFactories';
import {TestClock} from '@servitakt/dev/testing/TestClock';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {buildFieldUpdate, DAY_MS, HOUR_MS} from '@servitakt/domain';
import {notifySlaBreaches} from './notifySlaBreaches';

jest.mock('firebase-functions/logger');

let tenant: TestTenant;
let clock: TestClock;

beforeEach(async () => {
  // The job covers all tenants. In the past, no ticket of another test file is due.
  clock = new TestClock();
  clock.advance(-100 * DAY_MS);
  tenant = await TestTenant.create({dependencies: {getNow: clock.getNow}});
  await setSlaPolicy(tenant);
});

async function runJobAfter(hours: number) {
  clock.advance(hours * HOUR_MS);
  await notifySlaBreaches(tenant.dependencies);
}

async function listBreaches() {
  const notifications = await tenant.listRecords('notifications');
  return notifications.flatMap(({ownerId, content}) =>
    content.kind === 'slaBreached' ? [{ownerId, clock: content.clock}] : [],
  );
}

describe('the clocks', () => {
  test('start with a mail ticket', async () => {
    const mailbox = await connectMailbox(tenant);

    await mailbox.receive({from: 'anna@kunde.example', subject: 'Printer'});

    expect(await tenant.listRecords('tickets')).toMatchObject([
      {slaDueAt: clock.getNow() + 8 * HOUR_MS},
    ]);
  });

  test('follow a new priority under the policy that the ticket started with', async () => {
    const ticket = await createTicket(tenant);
    await tenant.runCommand('setDefaultSlaPolicy', {slaPolicy: null});

    await tenant.runCommand(
      'updateTicket',
      buildFieldUpdate(ticket, {priority: 'critical' as const}),
    );

    expect(await tenant.getRecord('tickets', ticket.id)).toMatchObject({
      slaDueAt: ticket.createdAt + 4 * HOUR_MS,
    });
  });

  test('continue when a customer reopens the ticket by mail', async () => {
    const mailbox = await connectMailbox(tenant);
    await mailbox.receive({from: 'anna@kunde.example', subject: 'Printer'});
    const [ticket] = await tenant.listRecords('tickets');
    clock.advance(HOUR_MS);
    await moveTicket(tenant, ticket!, ['inProgress', 'closed']);
    clock.advance(DAY_MS);

    await mailbox.receive({from: 'anna@kunde.example', subject: '[#1] Again'});

    expect(await tenant.listRecords('tickets')).toMatchObject([
      {slaDueAt: clock.getNow() + 7 * HOUR_MS},
    ]);
  });

  test('pause when an admin makes their status pause the SLA', async () => {
    const {id} = await moveTicket(tenant, await createTicket(tenant), [
      'inProgress',
    ]);

    await tenant.runCommand('updateWorkflowStatus', {
      id: 'inProgress',
      changes: {pausesSla: true},
      baseValues: {pausesSla: false},
    });

    expect((await tenant.getRecord('tickets', id)).sla?.pausedAt).toBe(
      clock.getNow(),
    );
  });

  test('are configured by admins only', async () => {
    const dispatcher = await tenant.addUser('dispatcher');

    expect(
      await tenant.tryCommand(
        'setDefaultSlaPolicy',
        {slaPolicy: null},
        dispatcher,
      ),
    ).toMatchObject({failure: {kind: 'permissionDenied'}});
  });
});

describe('the response clock', () => {
  async function getResponseInstant(ticketId: string) {
    return (await tenant.getRecord('tickets', ticketId)).sla?.response
      .completedAt;
  }

  test('stops with a reply', async () => {
    await connectMailbox(tenant);
    const {id} = await createTicket(tenant);

    await tenant.runCommand('sendTicketReply', buildReplyPayload(id));

    expect(await getResponseInstant(id)).toBe(clock.getNow());
  });

  test('keeps running after a reply only to a third party', async () => {
    const mailbox = await connectMailbox(tenant);
    await mailbox.receive({
      from: 'anna@berger.example',
      subject: 'Printer',
      text: 'Request',
    });
    const {id} = (await tenant.listRecords('tickets'))[0]!;

    await tenant.runCommand(
      'sendTicketReply',
      buildReplyPayload(id, {to: 'sales@supplier.example'}),
    );

    expect(await getResponseInstant(id)).toBeNull();
  });

  test('stops with a recorded response', async () => {
    const {id} = await createTicket(tenant);

    await tenant.runCommand('recordTicketResponse', {id});

    expect(await getResponseInstant(id)).toBe(clock.getNow());
  });

  test('keeps running after an internal note', async () => {
    const {id} = await createTicket(tenant);

    await tenant.runCommand('addTicketNote', {
      id: 'note',
      ticketId: id,
      body: 'Looking into it.',
    });

    expect(await getResponseInstant(id)).toBeNull();
  });
});

describe('a breach', () => {
  test('notifies the assignee once per clock', async () => {
    const {id: ownerId} = await tenant.addUser('technician');
    await createTicket(tenant, {assigneeId: ownerId});

    for (const hours of [1, 2, 1, 5, 1]) await runJobAfter(hours);

    expect(await listBreaches()).toEqual([
      {ownerId, clock: 'response'},
      {ownerId, clock: 'resolution'},
    ]);
  });

  test('notifies once when runs overlap', async () => {
    await createTicket(tenant, {assigneeId: tenant.admin.id});

    await Promise.all([runJobAfter(3), runJobAfter(0)]);

    expect(await listBreaches()).toHaveLength(1);
  });

  test('of an unassigned ticket notifies the dispatchers', async () => {
    const dispatcher = await tenant.addUser('dispatcher');
    await tenant.addUser('technician');
    await createTicket(tenant);

    await runJobAfter(3);

    expect((await listBreaches()).map(({ownerId}) => ownerId).sort()).toEqual(
      [dispatcher.id, tenant.admin.id].sort(),
    );
  });

  test('does not occur during a pause', async () => {
    await moveTicket(tenant, await createTicket(tenant), ['waiting']);

    await runJobAfter(24);

    expect(await listBreaches()).toEqual([]);
  });
});
