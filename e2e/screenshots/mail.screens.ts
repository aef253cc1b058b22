import {randomUUID} from 'node:crypto';
import {
  connectMailbox,
  GRAPH_MAILBOX_FIELDS,
} from '@servitakt/dev/mail/connectMailbox';
import {buildReplyPayload} from '@servitakt/dev/testing/replyFactories';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import type {App} from '../support/App';
import {attachImage} from '../support/attachFile';
import {expect, test} from '../support/fixtures';
import {captureScreen, seedOwnDemoCompany} from './capture';

async function chooseMode(app: App, label: string) {
  await app.tapButton(new RegExp(`^${app.t('tickets.messageKind')}: `));
  await app.tapRow(label);
}

test('composer and thread', async ({app, page}) => {
  const {t} = app;
  await app.signIn((await seedOwnDemoCompany()).logins.admin);
  await app.openTab(t('navigation.tickets'));
  await app.getTicketCard('VPN-Tunnel zur Filiale fällt aus').click();
  await captureScreen(app, 'mail-thread');
  await app.tapButton(/: Details$/);
  await captureScreen(app, 'mail-details');
  await page.keyboard.press('Escape');

  await app.getField(t('tickets.replyToCustomer')).click();
  await app.tapButton(t('tickets.insertCannedReply'));
  await captureScreen(app, 'mail-canned-picker');
  await app.tapRow('Störung behoben');
  await attachImage(app);
  await captureScreen(app, 'mail-composer-reply');
  await app.tapRow(t('tickets.addCc'));
  await app.getField(t('records.fields.cc')).fill('chef@');
  await app.tapButton(t('common.save'));
  await captureScreen(app, 'mail-recipients');
  await app.getField(t('records.fields.cc')).fill('chef@kunde.example');
  await app.tapButton(t('common.save'));
  await chooseMode(app, t('tickets.internalNote'));
  await captureScreen(app, 'mail-composer-note');
  await chooseMode(app, t('tickets.replyToCustomer'));
  await app.tapButton(t('tickets.sendReply'));
  await expect(app.getText(t('tickets.deliveryStatuses.sent'))).toBeVisible();
  await captureScreen(app, 'mail-reply-sent');

  await page.evaluate(() =>
    localStorage.setItem('preview:permission:camera', 'denied'),
  );
  await app.tapButton(t('attachments.attach'));
  await app.tapRow(t('attachments.sources.camera'));
  await captureScreen(app, 'mail-camera-denied');
  await page.keyboard.press('Escape');
  await app.tapButton(t('attachments.open', {name: 'icon.png'}));
  await captureScreen(app, 'mail-image-viewer');

  await app.open('/settings/canned-replies');
  await app.getRow('Störung behoben').waitFor();
  await captureScreen(app, 'mail-canned-replies');
  await app.tapRow('Störung behoben');
  await captureScreen(app, 'mail-canned-edit');
  await app.open('/settings/signature');
  await app.getField(t('records.fields.signature')).waitFor();
  await captureScreen(app, 'mail-signature');
});

test('mailboxes and failures', async ({app, page, tenant}) => {
  const {t} = app;
  const ticket = await createTicket(tenant, {title: 'Drucker druckt nicht'});
  await app.signInAs(tenant.admin);
  await app.open(`/tickets/${ticket.id}`);
  await chooseMode(app, t('tickets.replyToCustomer'));
  await captureScreen(app, 'mail-no-mailbox');
  await app.tapButton(t('mail.connect'));
  await captureScreen(app, 'mailboxes-empty');
  await app.tapButton(t('mail.connect'));
  await app.tapRow(t('mail.providers.graph'));
  await app.tapButton(t('mail.connect'));
  await captureScreen(app, 'mailbox-graph-invalid');

  const suffix = randomUUID().slice(0, 4);
  const brokenMailbox = await connectMailbox(tenant, {
    address: `info-${suffix}@systemhaus.example`,
    password: 'wrong',
  });
  const graphMailbox = await connectMailbox(tenant, {
    ...GRAPH_MAILBOX_FIELDS,
    address: `support-${suffix}@systemhaus.example`,
  });
  await Promise.all([brokenMailbox.poll(), graphMailbox.poll()]);
  await app.open('/settings/mailboxes');
  await app.getText(t('mail.statuses.failing')).waitFor();
  await captureScreen(app, 'mailboxes');
  await app.tapRow(brokenMailbox.address);
  await captureScreen(app, 'mailbox-imap');
  await app.tapButton(t('mail.test'));
  await expect(app.getText(t('mail.testFailed'))).toBeVisible();
  await captureScreen(app, 'mailbox-test');
  await page.keyboard.press('Escape');
  await app.getButton(t('mail.remove')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'mailbox-imap-end');

  await app.open(`/tickets/${ticket.id}`);
  await chooseMode(app, t('tickets.replyToCustomer'));
  await captureScreen(app, 'mail-no-recipient');
  await tenant.runCommand(
    'sendTicketReply',
    buildReplyPayload(ticket.id, {body: 'Bitte starten Sie den Drucker neu.'}),
  );
  await app.getButton(t('tickets.sendAgain')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'mail-reply-failed');
});
