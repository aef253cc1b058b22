import {randomUUID} from 'node:crypto';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {DAY_MS, MINUTE_MS} from '@servitakt/domain';
import {deliverMail, MAX_ATTEMPT_COUNT, queueMail} from './outbox';

jest.mock('firebase-functions/logger');

/** Queues a mail that is due tomorrow, so that the emulator's trigger skips it. */
async function setUpOutbox() {
  const clock = {now: Date.now() + DAY_MS};
  const sendMail = jest.fn().mockResolvedValue(undefined);
  const tenant = await TestTenant.create({
    dependencies: {getNow: () => clock.now, sendMail},
  });
  const mail = {
    to: `${randomUUID()}@kunde.example`,
    subject: 'Subject',
    text: 'Text',
  };
  await tenant.changeRecords(records => queueMail(records, mail));
  const stored = (await tenant.listRecords('outboxMails')).find(
    ({to}) => to === mail.to,
  )!;
  return {
    clock,
    sendMail,
    mail,
    deliver: () => deliverMail(tenant.dependencies, stored),
  };
}

test('overlapping deliveries send a mail once', async () => {
  const {sendMail, mail, deliver} = await setUpOutbox();

  await Promise.all([deliver(), deliver()]);

  expect(sendMail.mock.calls).toEqual([[mail]]);
});

test('a sent mail is not sent again later', async () => {
  const {clock, sendMail, deliver} = await setUpOutbox();
  await deliver();

  clock.now += DAY_MS;
  await deliver();

  expect(sendMail).toHaveBeenCalledTimes(1);
});

test('a failed mail is sent again after a minute', async () => {
  const {clock, sendMail, deliver} = await setUpOutbox();
  sendMail.mockRejectedValueOnce(new Error('SMTP is unavailable'));
  await deliver();

  clock.now += MINUTE_MS;
  await deliver();

  expect(sendMail).toHaveBeenCalledTimes(2);
});

test('delivery stops after the last attempt', async () => {
  const {clock, sendMail, deliver} = await setUpOutbox();
  sendMail.mockRejectedValue(new Error('SMTP is unavailable'));

  for (let attempt = 0; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    await deliver();
    clock.now += 2 * DAY_MS;
  }

  expect(sendMail).toHaveBeenCalledTimes(MAX_ATTEMPT_COUNT);
});
