import {once} from 'node:events';
import {createServer, type AddressInfo, type Socket} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {LOOPBACK_HOST} from '@servitakt/dev/environment/ports';
import {composeMail} from '@servitakt/dev/mail/composeMail';
import {
  connectMailbox,
  type ConnectedMailbox,
} from '@servitakt/dev/mail/connectMailbox';
import {appendMails} from '@servitakt/dev/mail/imapAccount';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {DAY_MS} from '@servitakt/domain';
import {getApp, initializeApp} from 'firebase-admin/app';
import {getFirestore, GrpcStatus} from 'firebase-admin/firestore';
import {scheduledJobs} from '../jobs/scheduledJobs';

jest.mock('firebase-functions/logger');

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});

function composeMails(count: number): Promise<Buffer[]> {
  return Promise.all(
    Array.from({length: count}, (_, index) =>
      composeMail({from: 'anna@kunde.example', subject: `Mail ${index}`}),
    ),
  );
}

async function connectFilledMailbox(count: number): Promise<ConnectedMailbox> {
  const mailbox = await connectMailbox(tenant);
  await mailbox.deliver(...(await composeMails(count)));
  return mailbox;
}

function setCursor(
  {id}: ConnectedMailbox,
  cursor: {uidValidity: string; lastUid: number} | null,
) {
  return tenant.changeRecords(async records =>
    records.update('mailboxStates', await records.get('mailboxStates', id), {
      cursor,
    }),
  );
}

test('mail of several batches gets consecutive numbers in order of arrival', async () => {
  const mailbox = await connectFilledMailbox(120);

  await mailbox.poll();

  expect(await tenant.listRecords('tickets')).toMatchObject(
    Array.from({length: 120}, (_, index) => ({
      number: index + 1,
      title: `Mail ${index}`,
    })),
  );
});

test('a second poll fetches nothing', async () => {
  const mailbox = await connectFilledMailbox(2);
  await mailbox.poll();

  expect(await mailbox.poll()).toEqual([]);
});

test('an idle poll stores its success without an audit entry', async () => {
  const mailbox = await connectMailbox(tenant);
  const auditEntries = await tenant.listRecords('auditEntries');

  await mailbox.poll({getNow: () => 1000});

  expect(await mailbox.getState()).toMatchObject({
    lastSuccessAt: 1000,
    lastError: null,
  });
  expect(await tenant.listRecords('auditEntries')).toEqual(auditEntries);
});

test('overlapping polls import each mail once', async () => {
  const mailbox = await connectFilledMailbox(5);

  await Promise.all([mailbox.poll(), mailbox.poll()]);

  expect(await tenant.listRecords('tickets')).toHaveLength(5);
});

test('a failed commit loses nothing', async () => {
  const mailbox = await connectFilledMailbox(3);
  jest
    .spyOn(tenant.dependencies.firestore, 'runTransaction')
    .mockRejectedValueOnce(new Error('Simulated crash'));
  await mailbox.poll();

  const results = await mailbox.poll();

  expect(results.map(({outcome}) => outcome)).toEqual([
    'created',
    'created',
    'created',
  ]);
});

test('a commit that Firestore refuses as too big is split', async () => {
  const mailbox = await connectFilledMailbox(3);
  jest
    .spyOn(tenant.dependencies.firestore, 'runTransaction')
    .mockRejectedValueOnce({code: GrpcStatus.INVALID_ARGUMENT});

  await mailbox.poll();

  expect(await tenant.listRecords('tickets')).toMatchObject([
    {title: 'Mail 0'},
    {title: 'Mail 1'},
    {title: 'Mail 2'},
  ]);
});

test('a crash between the commit and the cursor update duplicates nothing', async () => {
  const mailbox = await connectFilledMailbox(2);
  await mailbox.poll();
  await setCursor(mailbox, null);

  expect(await mailbox.poll()).toEqual([
    {outcome: 'duplicate'},
    {outcome: 'duplicate'},
  ]);
});

test('a changed UIDVALIDITY rescans the inbox', async () => {
  const mailbox = await connectFilledMailbox(1);
  await mailbox.poll();
  await mailbox.deliver(...(await composeMails(1)));
  await setCursor(mailbox, {uidValidity: '999', lastUid: 500});

  expect(await mailbox.poll()).toMatchObject([
    {outcome: 'duplicate'},
    {outcome: 'created'},
  ]);
});

test('mail from before the first import day is skipped', async () => {
  await tenant.runCommand('setIncomingDispatch', {
    dispatchesIncomingTickets: false,
  });
  const mailbox = await connectMailbox(tenant);
  const {importFromAt} = await tenant.getRecord('mailboxes', mailbox.id);
  for (const receivedAt of [
    importFromAt - 7 * DAY_MS,
    importFromAt - 1000,
    importFromAt,
  ]) {
    await appendMails(mailbox, await composeMails(1), receivedAt);
  }

  await mailbox.poll();

  expect(await tenant.listRecords('ticketEntries')).toMatchObject([
    {receivedAt: importFromAt},
  ]);
});

describe('the last error', () => {
  test('names a wrong password', async () => {
    const mailbox = await connectMailbox(tenant, {password: 'wrong'});

    await mailbox.poll();

    expect(await mailbox.getState()).toMatchObject({
      lastSuccessAt: null,
      lastError: {kind: 'authenticationFailed'},
    });
  });

  test('names a server without the required STARTTLS', async () => {
    const mailbox = await connectMailbox(tenant);

    await mailbox.poll({
      hostPolicy: {...tenant.dependencies.hostPolicy, requiresStartTls: true},
    });

    expect((await mailbox.getState()).lastError?.kind).toBe('tlsFailed');
  });

  test('names a changed credential key', async () => {
    const mailbox = await connectMailbox(tenant);

    await mailbox.poll({
      secrets: {...tenant.dependencies.secrets, credentialKey: 'other'},
    });

    expect((await mailbox.getState()).lastError?.kind).toBe(
      'credentialsUnreadable',
    );
  });

  test('is cleared by a successful poll', async () => {
    const mailbox = await connectMailbox(tenant);
    await mailbox.poll({
      secrets: {...tenant.dependencies.secrets, credentialKey: 'other'},
    });

    await mailbox.poll();

    expect((await mailbox.getState()).lastError).toBeNull();
  });
});

test("the job imports one tenant's mail while another's server is silent", async () => {
  // The job polls every mailbox in its database, so this test has a project of its own.
  const projectId = `${getApp().options.projectId}-jobs`;
  const dependencies = {
    firestore: getFirestore(initializeApp({projectId}, projectId)),
  };
  const silentServer = createServer().listen(0, LOOPBACK_HOST);
  await once(silentServer, 'listening');
  const connection = once(silentServer, 'connection') as Promise<[Socket]>;
  const deadMailbox = await connectMailbox(
    await TestTenant.create({dependencies}),
    {
      port: (silentServer.address() as AddressInfo).port,
    },
  );
  tenant = await TestTenant.create({dependencies});
  await connectFilledMailbox(1);

  const job = scheduledJobs.pollMailboxes.run(tenant.dependencies);
  while ((await tenant.listRecords('tickets')).length === 0) await sleep(20);

  expect((await deadMailbox.getState()).lastError).toBeNull();
  const [socket] = await connection;
  socket.destroy();
  silentServer.close();
  await job;
  expect((await deadMailbox.getState()).lastError?.kind).toBe('unreachable');
});
