import type {TicketEntry} from '../tickets/ticketEntry';
import {getDefaultRecipients} from './recipients';

const MAILBOX = 'support@systemhaus.example';
const CONTACT = 'contact@kunde.example';

function buildMail(fields: object = {}) {
  return {
    kind: 'mail',
    from: 'anna@kunde.example',
    replyTo: null,
    to: [MAILBOX],
    cc: [],
    ...fields,
  } as unknown as TicketEntry;
}

function getRecipients(
  entries: TicketEntry[],
  contactEmail: string | null = CONTACT,
) {
  return getDefaultRecipients({
    entries,
    contactEmail,
    requesterEmail: null,
    mailboxAddresses: [MAILBOX],
  });
}

test('a reply goes to the sender, with the other recipients in CC', () => {
  expect(getRecipients([buildMail({cc: ['ben@kunde.example']})])).toEqual({
    to: 'anna@kunde.example',
    cc: ['ben@kunde.example'],
  });
});

test('Reply-To outranks From', () => {
  expect(getRecipients([buildMail({replyTo: 'desk@kunde.example'})])?.to).toBe(
    'desk@kunde.example',
  );
});

test.each(['unverifiedSender', 'isAutomatic', 'isFromStaff'])(
  'a mail with %s is skipped',
  flag => {
    const skippedMail = buildMail({from: 'other@firma.example', [flag]: true});

    expect(getRecipients([skippedMail, buildMail()])?.to).toBe(
      'anna@kunde.example',
    );
  },
);

test('a contact that was chosen after the last mail gets the reply', () => {
  const change = {
    kind: 'history',
    events: [{type: 'contactChanged', contactName: 'Empfang'}],
  } as TicketEntry;

  expect(getRecipients([change, buildMail()])?.to).toBe(CONTACT);
});

test('a ticket without mail and contact has no recipient', () => {
  expect(getRecipients([], null)).toBeNull();
});
