import {statSync} from 'node:fs';
import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {createLogin} from '@servitakt/dev/testing/accounts';
import {
  fetchMailsFrom,
  waitForMailTo,
} from '@servitakt/dev/testing/capturedMail';
import {
  addPortalCustomer,
  createPortalContact,
} from '@servitakt/dev/testing/portalFactories';
import {moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {App} from './support/App';
import {attachImage, IMAGE_PATH} from './support/attachFile';
import {expect, test} from './support/fixtures';

async function fillTicketForm(app: App): Promise<void> {
  await app.tapRow('New ticket');
  await app.getField('What is it about?').fill('Printer');
  await app.getField('Description').fill('It jams.');
  await attachImage(app);
}

test("a mail is dispatched and answered, and the customer's answer joins the ticket", async ({
  app,
  tenant,
}) => {
  const mailbox = await connectMailbox(tenant);
  await app.signInAs(tenant.admin);

  await mailbox.deliver(
    'From: anna@kunde.example\r\nSubject: Printer\r\n\r\nIt jams.',
  );
  await mailbox.poll();
  await app.openTab('Tickets');
  await app.getTicketCard('Printer').click();
  await expect(app.getButton(/: Test Admin$/)).toBeVisible();

  await app.getField('Reply to the customer').fill('Please restart it.');
  await app.tapButton('Send reply');
  await expect(app.getText('Sent')).toBeVisible();
  const reply = (await fetchMailsFrom(mailbox.address)).find(({text}) =>
    text.includes('Please restart it.'),
  );
  expect(reply).toMatchObject({
    subject: 'Re: [#1] Printer',
    recipients: ['anna@kunde.example'],
  });

  await mailbox.deliver(
    `From: anna@kunde.example\r\nIn-Reply-To: ${reply!.messageId}\r\n\r\nThat helped.`,
  );
  await mailbox.poll();
  await expect(app.getText('That helped.')).toBeVisible();
});

test('a contact uses the portal from the invitation to the rating', async ({
  app: staff,
  tenant,
  browser,
}) => {
  const context = await browser.newContext();
  const portal = new App(await context.newPage(), 'en');
  const contact = await createPortalContact(tenant);
  await staff.signInAs(tenant.admin);
  await staff.open(`/contacts/${contact.id}`);

  await staff.tapButton('Invite to the portal');
  await waitForMailTo(contact.email);
  await portal.acceptInvitation(contact.email);
  await expect(staff.getText('Active')).toBeVisible();

  await fillTicketForm(portal);
  await portal.tapButton('Send ticket');
  await expect(portal.getText('Ticket #1')).toBeVisible();

  const [ticket] = await tenant.listRecords('tickets');
  await tenant.runCommand('addTicketNote', {
    id: 'note',
    ticketId: ticket!.id,
    body: 'Out of warranty.',
  });
  await staff.open(`/tickets/${ticket!.id}`);
  await expect(staff.getButton('Open icon.png')).toBeVisible();
  await staff.getField('Reply to the customer').fill('Please restart it.');
  await staff.tapButton('Send reply');
  await expect(portal.getText('Please restart it.')).toBeVisible();
  await expect(portal.getText('Out of warranty.')).toBeHidden();

  await portal.getField('Your reply').fill('That helped.');
  await portal.tapButton('Send reply');
  await expect(staff.getText('That helped.')).toBeVisible();

  await moveTicket(tenant, ticket!, ['inProgress', 'closed']);
  await portal.tapButton('4 stars');
  await portal.getField('Comment (optional)').fill('Quick help.');
  await portal.tapButton('Send rating');
  await expect(staff.getText('Quick help.')).toBeVisible();

  await tenant.runCommand('revokePortalAccess', {contactId: contact.id});
  await expect(portal.getButton('I was invited')).toBeVisible();
  await context.close();
});

test('a portal ticket with a photo waits offline and arrives later', async ({
  app,
  page,
  tenant,
}) => {
  const {user} = await addPortalCustomer(tenant);
  await app.signInToPortal(await createLogin(user));
  await app.waitForCached('portalTenants');
  await app.setOnline(false);

  await fillTicketForm(app);
  await app.tapButton('Send ticket');
  await expect(app.getText('Pending sync')).toBeVisible();
  await page.reload();
  await expect(app.getText('It jams.')).toBeVisible();
  await app.setOnline(true);

  await expect(app.getText('Ticket #1')).toBeVisible();
  await expect(app.getText('It jams.')).toBeVisible();
  expect(await tenant.listRecords('attachments')).toMatchObject([
    {size: statSync(IMAGE_PATH).size},
  ]);
});
