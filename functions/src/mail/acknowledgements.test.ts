import {composeMail, type MailFields} from '@servitakt/dev/mail/composeMail';
import {
  connectMailbox,
  type ConnectedMailbox,
} from '@servitakt/dev/mail/connectMailbox';
import {appendMails} from '@servitakt/dev/mail/imapAccount';
import {fetchMailsFrom} from '@servitakt/dev/testing/capturedMail';
import {
  createTenantWithManualOutbox,
  deliverTicketMailsOf,
} from '@servitakt/dev/testing/replyFactories';
import type {TestClock} from '@servitakt/dev/testing/TestClock';
import type {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  ACKNOWLEDGEMENT_WINDOW_MS,
  DAY_MS,
  MAX_ACKNOWLEDGEMENT_COUNT,
} from '@servitakt/domain';
import {deliverAcknowledgement} from './acknowledgements';

const REQUEST = {from: 'anna@kunde.example', subject: 'Printer'};

let tenant: TestTenant;
let clock: TestClock;
let mailbox: ConnectedMailbox;

beforeEach(async () => {
  ({tenant, clock} = await createTenantWithManualOutbox());
  mailbox = await connectMailbox(tenant, {
    sendsAcknowledgement: true,
    importFromDay: '2020-01-01',
  });
});

async function fetchAcknowledgements() {
  await deliverTicketMailsOf(tenant);
  return fetchMailsFrom(mailbox.address);
}

async function receiveRequests(count: number) {
  for (let index = 0; index < count; index++) await mailbox.receive(REQUEST);
}

test('an acknowledgement has the tag and is marked as automatic', async () => {
  await mailbox.receive({...REQUEST, messageId: '<request@kunde.example>'});

  expect(await fetchAcknowledgements()).toMatchObject([
    {
      subject: 'Re: [#1] Printer',
      inReplyTo: '<request@kunde.example>',
      isAutomatic: true,
    },
  ]);
});

test('none is sent once it is switched off', async () => {
  await tenant.runCommand('updateMailbox', {
    ...mailbox.payload,
    sendsAcknowledgement: false,
  });

  await mailbox.receive(REQUEST);

  expect(await fetchAcknowledgements()).toEqual([]);
});

test.each<MailFields>([
  {headers: {'List-Id': '<news.kunde.example>'}},
  {headers: {'X-Auto-Response-Suppress': 'All'}},
  {from: 'no-reply@kunde.example'},
])('none is sent for a mail with %j', async fields => {
  await mailbox.receive({...REQUEST, ...fields});

  expect(await fetchAcknowledgements()).toEqual([]);
});

test('none is sent for mail from before the mailbox was connected', async () => {
  await appendMails(mailbox, [await composeMail(REQUEST)], Date.now() - DAY_MS);

  expect(await mailbox.poll()).toMatchObject([{outcome: 'created'}]);
  expect(await fetchAcknowledgements()).toEqual([]);
});

test('a repeated delivery sends one', async () => {
  const {entryId} = (await mailbox.receive(REQUEST)) as {entryId: string};

  await deliverAcknowledgement(tenant.dependencies, tenant.id, entryId);

  expect(await fetchAcknowledgements()).toHaveLength(1);
});

test('a recipient gets a limited number per window', async () => {
  await receiveRequests(MAX_ACKNOWLEDGEMENT_COUNT + 1);

  expect(await fetchAcknowledgements()).toHaveLength(MAX_ACKNOWLEDGEMENT_COUNT);
});

test('the limit ends with its window', async () => {
  await receiveRequests(MAX_ACKNOWLEDGEMENT_COUNT);
  await deliverTicketMailsOf(tenant);
  clock.advance(ACKNOWLEDGEMENT_WINDOW_MS);

  await receiveRequests(1);

  expect(await fetchAcknowledgements()).toHaveLength(
    MAX_ACKNOWLEDGEMENT_COUNT + 1,
  );
});
