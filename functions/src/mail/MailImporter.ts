import {
  buildEntryFields,
  DEFAULT_ESTIMATED_MINUTES,
  matchCategory,
  splitQuotedHistory,
  type Language,
  type Mailbox,
  type MailEntry,
  type Ticket,
  type TicketCategory,
} from '@servitakt/domain';
import {notifyOfMail} from '../notifications/ticketNotifications';
import {queueTicketMails} from '../outbox/outbox';
import type {RecordTransaction} from '../records/RecordTransaction';
import {resumeTicket} from '../tickets/resumeTicket';
import {TicketIntake} from '../tickets/TicketIntake';
import {needsAcknowledgement} from './acknowledgements';
import type {IncomingMail} from './incomingMail';
import {attachMailFiles} from './mailFiles';
import {buildTicketTitle, prependProblemNotice} from './mailTexts';
import {SenderDirectory} from './SenderDirectory';
import {ThreadIndex} from './ThreadIndex';

export type ImportResult =
  | {outcome: 'created' | 'attached'; ticketId: string; entryId: string}
  | {outcome: 'duplicate' | 'ignored'};

/** Only the mail of a `customer` is public. A `participant` is a third party of the thread, such as a supplier. */
type SenderKind = 'customer' | 'participant' | 'staff' | 'unverified';

interface ImportContext {
  mailbox: Mailbox;
  /** The addresses of all the tenant's mailboxes. */
  ownAddresses: string[];
  language: Language;
  categories: TicketCategory[];
}

/** Turns mails into tickets and thread entries within one transaction attempt. */
export class MailImporter {
  private readonly senders: SenderDirectory;
  private readonly threads: ThreadIndex;
  private readonly intake: TicketIntake;
  private readonly entryIdsToAcknowledge: string[] = [];

  constructor(
    private readonly records: RecordTransaction,
    private readonly context: ImportContext,
  ) {
    this.senders = new SenderDirectory(records);
    this.threads = new ThreadIndex(records);
    this.intake = new TicketIntake(records);
  }

  /** Fills the caches with parallel reads, so that `importMail` rarely waits for Firestore. */
  async prefetchRecords(mails: IncomingMail[]): Promise<void> {
    await Promise.all(
      mails.flatMap(mail => [
        this.threads.findKnownMail(mail.messageId),
        this.threads.findTicket(mail),
        this.senders.findSender(mail.from),
        this.senders.isStaff(mail.from),
      ]),
    );
  }

  async importMail(mail: IncomingMail): Promise<ImportResult> {
    if (this.context.ownAddresses.includes(mail.from))
      return {outcome: 'ignored'};
    if (await this.threads.findKnownMail(mail.messageId))
      return {outcome: 'duplicate'};
    const ticket = await this.threads.findTicket(mail);
    if (ticket) return this.attachMail(ticket, mail);
    return mail.isReport ? {outcome: 'ignored'} : this.createTicket(mail);
  }

  dispatchTickets(): Promise<void> {
    return this.intake.dispatchTickets();
  }

  queueAcknowledgements(): void {
    queueTicketMails(
      this.records,
      'acknowledgement',
      this.entryIdsToAcknowledge,
    );
  }

  private async createTicket(mail: IncomingMail): Promise<ImportResult> {
    const {language, categories, mailbox, ownAddresses} = this.context;
    const sender = await this.senders.findSender(mail.from);
    const ticket = await this.intake.addTicket(
      {
        id: this.records.generateOrderedId(),
        source: 'mail',
        requesterEmail: mail.from || null,
        title: buildTicketTitle(mail, language),
        description: '',
        priority: 'normal',
        estimatedMinutes: DEFAULT_ESTIMATED_MINUTES,
      },
      {...sender, category: matchCategory(categories, mail), assignee: null},
    );
    this.threads.addTicket(ticket.number, ticket.id);
    const isFromStaff = await this.senders.isStaff(mail.from);
    // What a first mail quotes or forwards is the request itself, so it stays in the body.
    const entryId = await this.storeMail(ticket, mail, {
      body: mail.text,
      quotedBody: '',
      senderKind: isFromStaff ? 'staff' : 'customer',
    });
    if (needsAcknowledgement(mail, mailbox, ownAddresses))
      this.entryIdsToAcknowledge.push(entryId);
    return {outcome: 'created', ticketId: ticket.id, entryId};
  }

  private async attachMail(
    ticket: Ticket,
    mail: IncomingMail,
  ): Promise<ImportResult> {
    const senderKind = await this.classifySender(ticket, mail.from);
    const entryId = await this.storeMail(ticket, mail, {
      ...splitQuotedHistory(mail.text),
      senderKind,
    });
    if (ticket.isSpam)
      return {outcome: 'attached', ticketId: ticket.id, entryId};
    const updated =
      senderKind === 'customer' && !mail.isAutomatic
        ? await resumeTicket(this.records, ticket)
        : ticket;
    const isExternalReply =
      senderKind === 'customer' || senderKind === 'participant';
    await notifyOfMail(this.records, updated, mail, isExternalReply);
    return {outcome: 'attached', ticketId: ticket.id, entryId};
  }

  private async classifySender(
    ticket: Ticket,
    address: string,
  ): Promise<SenderKind> {
    if (await this.senders.isStaff(address)) return 'staff';
    if (await this.senders.isCustomerAddress(address, ticket))
      return 'customer';
    return (await this.threads.isParticipant(ticket.id, address))
      ? 'participant'
      : 'unverified';
  }

  /** Returns the id of the new entry. */
  private async storeMail(
    ticket: Ticket,
    mail: IncomingMail,
    {
      body,
      quotedBody,
      senderKind,
    }: Pick<MailEntry, 'body' | 'quotedBody'> & {senderKind: SenderKind},
  ): Promise<string> {
    const {mailbox, ownAddresses, language} = this.context;
    const {messageId, from, to, cc, replyTo} = mail;
    const unverifiedSender = senderKind === 'unverified';
    const participants = [
      ...new Set([from, replyTo ?? from, ...to, ...cc]),
    ].filter(address => address && !ownAddresses.includes(address));
    this.threads.addMail(
      messageId,
      ticket.id,
      unverifiedSender ? [] : participants,
    );
    const entry = this.records.create('ticketEntries', {
      ...buildEntryFields({
        id: this.records.generateOrderedId(),
        ticket,
        author: null,
      }),
      kind: 'mail',
      authorName: mail.fromName,
      isPublic: senderKind === 'customer',
      mailboxId: mailbox.id,
      messageId,
      from,
      to,
      cc,
      replyTo,
      subject: mail.subject,
      body: prependProblemNotice(body, mail, language),
      quotedBody,
      attachments: mail.attachments.map(({info}) => info),
      original: mail.original?.info ?? null,
      receivedAt: mail.receivedAt,
      isAutomatic: mail.isAutomatic,
      unverifiedSender,
      isFromStaff: senderKind === 'staff',
    });
    await attachMailFiles(this.records, mail, entry);
    return entry.id;
  }
}
