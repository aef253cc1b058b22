import {randomUUID} from 'node:crypto';
import {readFileSync, statSync} from 'node:fs';
import {
  GRAPH_CLIENT_SECRET,
  GRAPH_CONNECTION,
} from '@servitakt/dev/graph/graphAccount';
import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {fetchMailsFrom} from '@servitakt/dev/testing/capturedMail';
import type {TestTenant} from '@servitakt/dev/testing/TestTenant';
import type {App} from './support/App';
import {attachImage, IMAGE_PATH} from './support/attachFile';
import {expect, test} from './support/fixtures';

/** Opens the ticket of a mail from anna@kunde.example that has one text file. */
async function openMailTicket(app: App, tenant: TestTenant) {
  const mailbox = await connectMailbox(tenant);
  const {ticketId} = (await mailbox.receive({
    from: 'anna@kunde.example',
    subject: 'Printer',
    text: 'It jams.',
    attachments: [{filename: 'log.txt', content: 'Tray 2'}],
  })) as {ticketId: string};
  await app.signInAs(tenant.admin);
  await app.open(`/tickets/${ticketId}`);
  await expect(app.getText('It jams.')).toBeVisible();
  return mailbox;
}

test("a reply goes out, and the customer's answer joins the thread", async ({
  app,
  tenant,
}) => {
  const mailbox = await openMailTicket(app, tenant);

  await app.getField('Reply to the customer').fill('Please restart it.');
  await app.tapButton('Send reply');
  await expect(app.getText('Sent')).toBeVisible();
  const [reply] = await fetchMailsFrom(mailbox.address);
  await mailbox.deliver(
    `From: anna@kunde.example\r\nIn-Reply-To: ${reply!.messageId}\r\n\r\nThat helped.`,
  );
  await mailbox.poll();

  expect(reply).toMatchObject({
    subject: 'Re: [#1] Printer',
    recipients: ['anna@kunde.example'],
  });
  await expect(app.getText('That helped.')).toBeVisible();
});

test('a reply with a photo survives offline restarts as a draft and in the queue', async ({
  app,
  page,
  tenant,
}) => {
  const mailbox = await openMailTicket(app, tenant);
  await app.setOnline(false);

  await app.getField('Reply to the customer').fill('See the photo.');
  await attachImage(app);
  await page.reload();
  await app.tapButton('Send reply');
  await expect(app.getText('Pending sync')).toBeVisible();
  await page.reload();
  await app.setOnline(true);

  await expect(app.getText('Sent')).toBeVisible();
  expect(await fetchMailsFrom(mailbox.address)).toMatchObject([
    {attachments: [{name: 'icon.png', size: statSync(IMAGE_PATH).size}]},
  ]);
});

test('a received attachment is handed to the share sheet', async ({
  app,
  page,
  tenant,
}) => {
  await openMailTicket(app, tenant);
  const download = page.waitForEvent('download');

  await app.tapButton('Open log.txt');

  expect(readFileSync(await (await download).path(), 'utf8')).toBe('Tray 2');
});

test('an admin tests and connects a Microsoft 365 mailbox from the checklist', async ({
  app,
  page,
  tenant,
}) => {
  const address = `support-${randomUUID()}@systemhaus.example`;
  await app.signInAs(tenant.admin);
  await app.tapRow('Connect a mailbox');
  await app.tapButton('Connect a mailbox');
  await app.tapRow('Microsoft 365');
  await app.getField('Mailbox address').fill(address);
  await app
    .getField('Directory (tenant) ID')
    .fill(GRAPH_CONNECTION.directoryId);
  await app.getField('Application (client) ID').fill(GRAPH_CONNECTION.clientId);
  await app.getField('Client secret').fill(GRAPH_CLIENT_SECRET);

  await app.tapButton('Test connection');
  await expect(app.getText('The connection works')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.tapButton('Connect a mailbox');

  await expect(app.getRow(address)).toBeVisible();
});
