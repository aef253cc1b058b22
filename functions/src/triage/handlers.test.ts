import {randomUUID} from 'node:crypto';
import {
  connectMailbox,
  type ConnectedMailbox,
} from '@servitakt/dev/mail/connectMailbox';
import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {buildReplyPayload} from '@servitakt/dev/testing/replyFactories';
import {setSlaPolicy} from '@servitakt/dev/testing/slaFactories';
import {createTask} from '@servitakt/dev/testing/taskFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {buildFieldUpdate, type Ticket} from '@servitakt/domain';

const SENDER = 'anna@kunde.example';
const MESSAGE_ID = '<first@kunde.example>';
let tenant: TestTenant;
let mailbox: ConnectedMailbox;
let source: Ticket;
let target: Ticket;

beforeEach(async () => {
  tenant = await TestTenant.create();
  mailbox = await connectMailbox(tenant);
  const {id} = await createCustomer(tenant, {mailDomains: ['kunde.example']});
  await mailbox.receive({
    from: SENDER,
    subject: 'Printer',
    text: 'Jammed',
    messageId: MESSAGE_ID,
    attachments: [{filename: 'error.txt', content: 'E42'}],
  });
  source = (await tenant.listRecords('tickets'))[0]!;
  target = await createTicket(tenant, {customerId: id});
});

function merge({id}: Ticket, {id: mergedIntoId}: Ticket) {
  return tenant.tryCommand('mergeTicket', {id, mergedIntoId});
}

describe('mergeTicket', () => {
  test('closes the source and links it to the target', async () => {
    await merge(source, target);

    expect(await tenant.getRecord('tickets', source.id)).toMatchObject({
      isClosed: true,
      mergedIntoId: target.id,
    });
  });

  test('redirects a queued note to the target', async () => {
    const payload = {id: randomUUID(), ticketId: source.id, body: 'Toner'};
    await merge(source, target);

    await tenant.runCommand('addTicketNote', payload);

    expect(await tenant.getRecord('ticketEntries', payload.id)).toMatchObject({
      ticketId: target.id,
    });
  });

  test('redirects a queued reply to the target', async () => {
    const payload = buildReplyPayload(source.id);
    await merge(source, target);

    await tenant.runCommand('sendTicketReply', payload);

    expect(await tenant.getRecord('ticketEntries', payload.id)).toMatchObject({
      ticketId: target.id,
    });
  });

  test('moves mail, attachments and tasks to the target', async () => {
    await createTask(tenant, source.id);

    await merge(source, target);

    const entries = await tenant.listRecords('ticketEntries');
    const moved = {ticketId: target.id};
    expect(entries.find(({kind}) => kind === 'mail')).toMatchObject(moved);
    expect((await tenant.listRecords('attachments'))[0]).toMatchObject(moved);
    expect(await tenant.listRecords('tasks')).toMatchObject([moved]);
  });

  test.each([
    {subject: 'Re: [#1] Printer'},
    {subject: 'Re: Printer', inReplyTo: MESSAGE_ID},
  ])('a reply with %j reaches the end of a chain of merges', async fields => {
    const last = await createTicket(tenant, {customerId: target.customerId});
    await merge(source, target);
    await merge(target, last);

    const result = await mailbox.receive({from: SENDER, text: 'Hi', ...fields});

    expect(result).toMatchObject({outcome: 'attached', ticketId: last.id});
  });

  test('rejects a target of another customer', async () => {
    const {id} = await createCustomer(tenant, {name: 'Autohaus Nord'});
    const other = await createTicket(tenant, {customerId: id});

    expect(await merge(source, other)).toMatchObject({
      failure: {rule: 'mergeAcrossCustomers'},
    });
  });

  test('rejects a cycle', async () => {
    await merge(source, target);

    expect(await merge(target, source)).toMatchObject({
      failure: {rule: 'mergeTargetUnavailable'},
    });
  });

  test('the source cannot be reopened', async () => {
    await merge(source, target);
    const merged = await tenant.getRecord('tickets', source.id);

    const result = await tenant.tryCommand(
      'changeTicketStatus',
      buildFieldUpdate(merged, {statusId: 'inProgress'}),
    );

    expect(result).toMatchObject({failure: {rule: 'ticketMerged'}});
  });
});

describe('setTicketSpam', () => {
  test('a reply does not reopen a discarded ticket', async () => {
    await tenant.runCommand('setTicketSpam', {id: source.id, isSpam: true});

    await mailbox.receive({from: SENDER, subject: '[#1] Offer', text: 'Buy'});

    expect(await tenant.getRecord('tickets', source.id)).toMatchObject({
      isSpam: true,
      isClosed: true,
    });
  });

  test('restoring resumes the response clock', async () => {
    await setSlaPolicy(tenant);
    const {id} = await createTicket(tenant);
    await tenant.runCommand('setTicketSpam', {id, isSpam: true});

    await tenant.runCommand('setTicketSpam', {id, isSpam: false});

    expect(await tenant.getRecord('tickets', id)).toMatchObject({
      sla: {pausedAt: null, response: {completedAt: null}},
    });
  });

  test('restoring returns to the previous status', async () => {
    await moveTicket(tenant, source, ['waiting']);
    await tenant.runCommand('setTicketSpam', {id: source.id, isSpam: true});

    await tenant.runCommand('setTicketSpam', {id: source.id, isSpam: false});

    expect(await tenant.getRecord('tickets', source.id)).toMatchObject({
      isSpam: false,
      isClosed: false,
      statusId: 'waiting',
    });
  });
});
