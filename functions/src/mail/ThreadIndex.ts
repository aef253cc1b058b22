import {createHash} from 'node:crypto';
import {
  buildQuery,
  getRecordPath,
  mailQueries,
  parseTicketTags,
  ticketQueries,
  type KnownMail,
  type Ticket,
} from '@servitakt/domain';
import DataLoader from 'dataloader';
import type {Firestore} from 'firebase-admin/firestore';
import type {RecordTransaction} from '../records/RecordTransaction';
import {followMerges} from '../triage/followMerges';
import type {IncomingMail} from './incomingMail';

function hashMessageId(messageId: string): string {
  return createHash('sha256').update(messageId).digest('hex');
}

/** Returns those of `messageIds` that the tenant has imported or sent. */
export async function findKnownMessageIds(
  firestore: Firestore,
  tenantId: string,
  messageIds: string[],
): Promise<Set<string>> {
  if (messageIds.length === 0) return new Set();
  const snapshots = await firestore.getAll(
    ...messageIds.map(id =>
      firestore.doc(getRecordPath(tenantId, 'knownMails', hashMessageId(id))),
    ),
  );
  return new Set(messageIds.filter((_, index) => snapshots[index]?.exists));
}

/** Relates mail to tickets. Unlike a query, it also sees what its transaction has added. */
export class ThreadIndex {
  private readonly addedMails: KnownMail[] = [];

  private readonly ticketIdByNumber = new DataLoader<number, string | null>(
    numbers => Promise.all(numbers.map(number => this.readTicketId(number))),
  );

  constructor(private readonly records: RecordTransaction) {}

  findKnownMail(messageId: string): Promise<KnownMail | null> {
    return this.records.find('knownMails', hashMessageId(messageId));
  }

  /** Returns the ticket that `mail` answers, or its merge target. A subject tag outranks the reply headers. */
  async findTicket({
    subject,
    ancestorIds,
  }: IncomingMail): Promise<Ticket | null> {
    const ticketIds = await Promise.all([
      ...parseTicketTags(subject).map(number =>
        this.ticketIdByNumber.load(number),
      ),
      ...ancestorIds.map(async id => (await this.findKnownMail(id))?.ticketId),
    ]);
    const ticketId = ticketIds.find(Boolean);
    const ticket = ticketId && (await this.records.find('tickets', ticketId));
    return ticket ? followMerges(this.records, ticket) : null;
  }

  async isParticipant(ticketId: string, address: string): Promise<boolean> {
    const isAdded = this.addedMails.some(
      mail => mail.ticketId === ticketId && mail.participants.includes(address),
    );
    if (isAdded) return true;
    const storedMails = await this.records.listPage(
      buildQuery(mailQueries.knownMailsByParticipant, {
        equals: {ticketId},
        contains: address,
        pageSize: 1,
      }),
    );
    return storedMails.length > 0;
  }

  addTicket(number: number, ticketId: string): void {
    this.ticketIdByNumber.clear(number).prime(number, ticketId);
  }

  addMail(messageId: string, ticketId: string, participants: string[]): void {
    this.addedMails.push(
      this.records.create('knownMails', {
        id: hashMessageId(messageId),
        ticketId,
        participants,
      }),
    );
  }

  private async readTicketId(number: number): Promise<string | null> {
    const [ticket] = await this.records.listPage(
      buildQuery(ticketQueries.ticketsByNumber, {
        equals: {number},
        pageSize: 1,
      }),
    );
    return ticket?.id ?? null;
  }
}
