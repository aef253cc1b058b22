import {
  appendGraphMails,
  controlGraphInbox,
} from '@servitakt/dev/graph/graphAccount';
import {composeMail} from '@servitakt/dev/mail/composeMail';
import {
  connectMailbox,
  GRAPH_MAILBOX_FIELDS,
  type ConnectedMailbox,
} from '@servitakt/dev/mail/connectMailbox';
import {TestClock} from '@servitakt/dev/testing/TestClock';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {DAY_MS, MINUTE_MS} from '@servitakt/domain';

jest.mock('firebase-functions/logger');

let clock: TestClock;
let tenant: TestTenant;
let mailbox: ConnectedMailbox;

beforeEach(async () => {
  clock = new TestClock();
  tenant = await TestTenant.create({dependencies: {getNow: clock.getNow}});
  mailbox = await connectMailbox(tenant, GRAPH_MAILBOX_FIELDS);
});

async function deliverMails(subjects: string[], receivedAt = clock.getNow()) {
  const sources = await Promise.all(
    subjects.map(subject => composeMail({from: 'anna@kunde.example', subject})),
  );
  return appendGraphMails(mailbox.address, sources, receivedAt);
}

async function listTitles() {
  return (await tenant.listRecords('tickets'))
    .sort((first, second) => first.number! - second.number!)
    .map(({title}) => title);
}

test('mail of several pages with repeats is imported once, oldest first', async () => {
  const subjects = Array.from({length: 60}, (_, index) => `Mail ${index}`);
  await deliverMails(subjects);

  await mailbox.poll();

  expect(await listTitles()).toEqual(subjects);
});

test('the next poll continues at the delta link', async () => {
  await deliverMails(['First']);
  await mailbox.poll();
  await deliverMails(['Second']);
  const fetchMicrosoft = jest.fn(tenant.dependencies.fetchMicrosoft);

  await mailbox.poll({fetchMicrosoft});

  expect(fetchMicrosoft.mock.calls[1]?.[0]).toContain('$deltatoken=');
  expect(await listTitles()).toEqual(['First', 'Second']);
});

test('mail from before the start day is skipped', async () => {
  await deliverMails(['Old'], clock.getNow() - 2 * DAY_MS);

  expect(await mailbox.poll()).toEqual([]);
});

test('a deleted message does not block later ones', async () => {
  const [id] = await deliverMails(['Deleted', 'Kept']);
  await controlGraphInbox(mailbox.address, `remove/${id}`);

  await mailbox.poll();

  expect(await listTitles()).toEqual(['Kept']);
});

test('an expired delta link loses and duplicates nothing', async () => {
  await deliverMails(['First']);
  await mailbox.poll();
  await deliverMails(['Second']);
  await controlGraphInbox(mailbox.address, 'expire-links');

  await mailbox.poll();

  expect(await listTitles()).toEqual(['First', 'Second']);
});

test('a short Retry-After is awaited within the poll', async () => {
  await deliverMails(['First']);
  await controlGraphInbox(mailbox.address, 'throttle/1');

  expect(await mailbox.poll()).toMatchObject([{outcome: 'created'}]);
});

test('a long Retry-After suspends polling until it has passed', async () => {
  await deliverMails(['First']);
  await controlGraphInbox(mailbox.address, 'throttle/120');
  await mailbox.poll();

  clock.advance(MINUTE_MS);
  const earlyResults = await mailbox.poll();
  clock.advance(MINUTE_MS);
  const dueResults = await mailbox.poll();

  expect(earlyResults).toEqual([]);
  expect(dueResults).toMatchObject([{outcome: 'created'}]);
});
