import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {fetchMailsFrom} from '@servitakt/dev/testing/capturedMail';
import {
  createTenantWithManualOutbox,
  deliverTicketMailsOf,
} from '@servitakt/dev/testing/replyFactories';
import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {
  ACKNOWLEDGEMENT_WINDOW_MS,
  type MailEntry,
  type Ticket,
} from '@servitakt/domain';
import type {ImportResult} from './MailImporter';

interface Expectation {
  outcome: ImportResult['outcome'];
  subject: string;
  fromAddress: string;
  bodyIncludes: string[];
  bodyExcludes?: string[];
  attachmentNames: string[];
  unnamedAttachmentTypes?: string[];
  sendsAcknowledgement: boolean;
  acknowledgementRecipient?: string;
  sameTicketAs?: string;
  visibleInPortal?: boolean;
  ticketNumber?: number;
  ticketState?: 'open' | 'closed';
  customerName?: string;
  unverifiedSender?: boolean;
  senderIsParticipant?: boolean;
}

interface StoredMail {
  entry: MailEntry;
  ticket: Ticket;
  participants: string[];
}

const GENERATED_NAME_PATTERN = /^part-\d+\./;
const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');
const readFixture = (name: string) =>
  readFileSync(join(FIXTURE_DIRECTORY, name));

const expectations = JSON.parse(
  readFixture('expected.json').toString(),
) as Record<string, Expectation>;
const fileNames = readdirSync(FIXTURE_DIRECTORY)
  .filter(name => name.endsWith('.eml'))
  .sort();
const storedFileNames = fileNames.filter(name =>
  ['created', 'attached'].includes(expectations[name]?.outcome ?? ''),
);

/** Closed ticket 7 and open ticket 12 of Kanzlei Berger, the latter created by mail. */
async function arrangeStartingState() {
  const {tenant, clock} = await createTenantWithManualOutbox();
  const customer = await createCustomer(tenant, {
    name: 'Kanzlei Berger',
    mailDomains: ['kanzlei-berger.example'],
  });
  await createContact(tenant, customer.id, {
    email: 'empfang@kanzlei-berger.example',
  });
  await createCustomer(tenant, {
    name: 'Autohaus Nord',
    mailDomains: ['autohaus-nord.example'],
  });
  for (let number = 1; number < 12; number++) {
    const ticket = await createTicket(tenant, {customerId: customer.id});
    if (number === 7)
      await moveTicket(tenant, ticket, ['inProgress', 'closed']);
  }
  const mailbox = await connectMailbox(tenant, {
    email: 'support@systemhaus.example',
    importFromDay: '2020-01-01',
  });
  await mailbox.receive({
    from: 'empfang@kanzlei-berger.example',
    subject: 'Drucker im Sekretariat',
    messageId: '<ticket-12@kanzlei-berger.example>',
  });
  return {tenant, mailbox, clock};
}

describe('one poll per file', () => {
  const outcomes = new Map<string, string>();
  const storedMails = new Map<string, StoredMail>();

  const acknowledgedRecipients = new Map<string, string[]>();

  beforeAll(async () => {
    const {tenant, mailbox, clock} = await arrangeStartingState();
    await tenant.runCommand('updateMailbox', {
      ...mailbox.payload,
      sendsAcknowledgement: true,
    });
    for (const fileName of fileNames) {
      // The files share senders, and the rate limit is not under test.
      clock.advance(ACKNOWLEDGEMENT_WINDOW_MS);
      const earlierMailCount = (await fetchMailsFrom(mailbox.payload.email))
        .length;
      await mailbox.deliver(readFixture(fileName));
      const result = (await mailbox.poll())[0]!;
      outcomes.set(fileName, result.outcome);
      await deliverTicketMailsOf(tenant);
      const newMails = (await fetchMailsFrom(mailbox.payload.email)).slice(
        earlierMailCount,
      );
      acknowledgedRecipients.set(
        fileName,
        newMails.flatMap(({recipients}) => recipients),
      );
      if (!('ticketId' in result)) continue;
      storedMails.set(fileName, {
        entry: (await tenant.getRecord(
          'ticketEntries',
          result.entryId,
        )) as MailEntry,
        ticket: await tenant.getRecord('tickets', result.ticketId),
        participants: (await tenant.listRecords('knownMails'))
          .filter(({ticketId}) => ticketId === result.ticketId)
          .flatMap(({participants}) => participants),
      });
    }
  });

  test.each(fileNames)('%s has the expected outcome', fileName => {
    expect(outcomes.get(fileName)).toBe(expectations[fileName]!.outcome);
  });

  test.each(storedFileNames)('%s is decoded', fileName => {
    const {entry} = storedMails.get(fileName)!;
    const {
      subject,
      fromAddress,
      bodyIncludes,
      bodyExcludes = [],
    } = expectations[fileName]!;
    const body = entry.body.replace(/\s+/g, ' ');

    expect(entry).toMatchObject({subject, from: fromAddress});
    for (const text of bodyIncludes) expect(body).toContain(text);
    for (const text of bodyExcludes) expect(body).not.toContain(text);
  });

  test.each(storedFileNames)('%s keeps its attachments', fileName => {
    const {attachments} = storedMails.get(fileName)!.entry;
    const {attachmentNames, unnamedAttachmentTypes = []} =
      expectations[fileName]!;
    const unnamed = attachments.filter(({name}) =>
      GENERATED_NAME_PATTERN.test(name),
    );
    const named = attachments.filter(info => !unnamed.includes(info));

    expect(named.map(({name}) => name)).toEqual(attachmentNames);
    expect(unnamed.map(({contentType}) => contentType)).toEqual(
      expect.arrayContaining(unnamedAttachmentTypes),
    );
  });

  test.each(fileNames)('%s is acknowledged as expected', fileName => {
    const {
      sendsAcknowledgement,
      fromAddress,
      acknowledgementRecipient = fromAddress,
    } = expectations[fileName]!;

    expect(acknowledgedRecipients.get(fileName)).toEqual(
      sendsAcknowledgement ? [acknowledgementRecipient] : [],
    );
  });

  test.each(storedFileNames)('%s is routed', fileName => {
    const {entry, ticket, participants} = storedMails.get(fileName)!;
    const routing = {
      ticketNumber: ticket.number,
      sameTicketAs: [...storedMails].find(
        ([, mail]) => mail.ticket.id === ticket.id,
      )?.[0],
      visibleInPortal: entry.isPublic,
      ticketState: ticket.isClosed ? 'closed' : 'open',
      customerName: ticket.customerName,
      unverifiedSender: entry.unverifiedSender,
      senderIsParticipant: participants.includes(entry.from),
    };
    const expectedRouting = Object.fromEntries(
      Object.entries(expectations[fileName]!).filter(([key]) => key in routing),
    );

    expect(routing).toMatchObject(expectedRouting);
  });
});

test('one poll for all files gives the same outcomes', async () => {
  const {mailbox} = await arrangeStartingState();
  await mailbox.deliver(...fileNames.map(readFixture));

  const results = await mailbox.poll();

  expect(results.map(({outcome}) => outcome)).toEqual(
    fileNames.map(fileName => expectations[fileName]!.outcome),
  );
});
