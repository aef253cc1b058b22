import {randomUUID} from 'node:crypto';
import {getCalendarDay} from '@servitakt/domain';
import {
  connectMailbox,
  GRAPH_MAILBOX_FIELDS,
  type ConnectedMailbox,
} from '../mail/connectMailbox';
import type {TestTenant} from '../testing/TestTenant';
import type {DemoStaff} from './organisation';

const CANNED_REPLIES = [
  {
    title: 'Fernwartung anbieten',
    body: 'Guten Tag,\n\ndas sehen wir uns gern per Fernwartung an. Wann passt es Ihnen heute?',
  },
  {
    title: 'Neustart erbitten',
    body: 'Guten Tag,\n\nbitte trennen Sie das Gerät kurz vom Strom und sagen Sie uns, ob der Fehler bleibt.',
  },
  {
    title: 'Störung behoben',
    body: 'Guten Tag,\n\ndie Störung ist behoben. Falls sie wieder auftritt, antworten Sie einfach auf diese E-Mail.',
  },
];

export async function seedReplyTexts(
  tenant: TestTenant,
  staff: DemoStaff,
): Promise<void> {
  for (const fields of CANNED_REPLIES)
    await tenant.runCommand('saveCannedReply', {...fields, id: randomUUID()});
  // The app writes a signature directly, so there is no command for it.
  await tenant.changeRecords(async records => {
    const company = await records.get('tenants', tenant.id);
    for (const {id, name} of Object.values(staff))
      records.create('mailSignatures', {
        id,
        ownerId: id,
        signature: `Freundliche Grüße\n${name}\n${company.name}`,
      });
  });
}

/** Runs after the tickets are seeded, because an acknowledgement would carry today's date. */
export async function completeMailSetup(
  tenant: TestTenant,
  {id, payload}: ConnectedMailbox,
): Promise<void> {
  const {importFromAt} = await tenant.getRecord('mailboxes', id);
  await tenant.runCommand('updateMailbox', {
    ...payload,
    importFromDay: getCalendarDay(importFromAt),
    sendsAcknowledgement: true,
  });
  const graphMailbox = await connectMailbox(tenant, {
    ...GRAPH_MAILBOX_FIELDS,
    address: payload.email.replace('support', 'technik'),
    sendsAcknowledgement: true,
  });
  await graphMailbox.poll();
}
