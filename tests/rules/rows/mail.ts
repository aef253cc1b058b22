import type {Rows} from '../row';

export const mailRows: Rows = {
  mailboxes: {
    buildDocument: () => ({id: 'mailbox'}),
    changes: {email: 'support@systemhaus.example'},
  },
  mailboxStates: {
    buildDocument: () => ({id: 'mailbox'}),
    changes: {updatedAt: new Date(0)},
  },
  mailboxSecrets: {
    buildDocument: () => ({id: 'mailbox', passwordCipher: 'cipher'}),
    changes: {passwordCipher: 'otherCipher'},
  },
  acknowledgementCounts: {
    buildDocument: () => ({id: 'recipient', count: 3}),
    changes: {count: 0},
  },
  cannedReplies: {
    buildDocument: () => ({id: 'cannedReply'}),
    changes: {body: 'Please restart the device.'},
  },
  mailSignatures: {
    buildDocument: ({ownerId}) => ({id: ownerId, ownerId, signature: ''}),
    changes: {signature: 'Jonas Weber'},
  },
  outboxTicketMails: {
    buildDocument: () => ({id: 'mail'}),
    changes: {entryIds: ['note']},
  },
  knownMails: {
    buildDocument: () => ({id: 'mail', ticketId: 'ticket'}),
    changes: {ticketId: 'otherTicket'},
  },
};
