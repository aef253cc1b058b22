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
  knownMails: {
    buildDocument: () => ({id: 'mail', ticketId: 'ticket'}),
    changes: {ticketId: 'otherTicket'},
  },
};
