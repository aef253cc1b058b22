import {randomUUID} from 'node:crypto';
import {
  DAY_MS,
  listChunkRanges,
  type AttachmentInfo,
  type PayloadOf,
  type ReplyEntry,
  type User,
} from '@servitakt/domain';
import {deliverTicketMails} from '@servitakt/functions/src/outbox/ticketMails';
import {TestClock} from './TestClock';
import {TestTenant} from './TestTenant';

type ReplyPayload = PayloadOf<'sendTicketReply'>;

/** Its mail is due tomorrow, so the emulator's trigger skips it and only `deliverTicketMailsOf` sends it. */
export async function createTenantWithManualOutbox(): Promise<{
  tenant: TestTenant;
  clock: TestClock;
}> {
  const clock = new TestClock();
  clock.advance(DAY_MS);
  return {
    tenant: await TestTenant.create({dependencies: {getNow: clock.getNow}}),
    clock,
  };
}

/** Attempts the tenant's due replies and acknowledgements in this process. */
export async function deliverTicketMailsOf(tenant: TestTenant): Promise<void> {
  const mails = await tenant.listRecords('outboxTicketMails');
  for (const mail of mails.filter(({tenantId}) => tenantId === tenant.id))
    await deliverTicketMails(tenant.dependencies, mail);
}

export function buildReplyPayload(
  ticketId: string,
  fields: Partial<ReplyPayload> = {},
): ReplyPayload {
  return {
    id: randomUUID(),
    ticketId,
    body: 'Please restart the printer.',
    to: 'anna@kunde.example',
    cc: [],
    ...fields,
  };
}

/** Queues a reply, attempts its delivery once and returns its entry. */
export async function sendReply(
  tenant: TestTenant,
  ticketId: string,
  fields: Partial<ReplyPayload> = {},
): Promise<ReplyEntry> {
  const payload = buildReplyPayload(ticketId, fields);
  await tenant.runCommand('sendTicketReply', payload);
  await deliverTicketMailsOf(tenant);
  return (await tenant.getRecord('ticketEntries', payload.id)) as ReplyEntry;
}

/** Uploads the first `chunkCount` chunks of `content`, by default all. */
export async function uploadContent(
  tenant: TestTenant,
  content: Buffer,
  {chunkCount, caller}: {chunkCount?: number; caller?: User} = {},
): Promise<AttachmentInfo> {
  const info = {
    id: randomUUID(),
    name: 'Prüfbericht.pdf',
    contentType: 'application/pdf',
    size: content.length,
  };
  for (const {index, offset, length} of listChunkRanges(info).slice(
    0,
    chunkCount,
  )) {
    const data = content.toString('base64', offset, offset + length);
    await tenant.runCommand(
      'uploadAttachmentChunk',
      {id: info.id, size: info.size, index, data},
      caller,
    );
  }
  return info;
}
