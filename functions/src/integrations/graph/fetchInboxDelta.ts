import type {Client} from '@microsoft/microsoft-graph-client';
import {z} from 'zod';
import {
  MAX_BATCH_BYTES,
  MAX_BATCH_MAIL_COUNT,
  MAX_MAIL_BYTES,
  type RawMail,
} from '../../mail/incomingMail';
import type {FetchRange, MailBatch} from '../../mail/mailboxClient';
import {hasGraphStatus, isSyncStateLost} from './graphClient';

/** Graph allows four concurrent requests per mailbox. One stays free for sending. */
const CONCURRENT_DOWNLOAD_COUNT = 3;
/** With immutable ids, a message that is moved after it was listed can still be downloaded. */
const HEADERS = {Prefer: 'IdType="ImmutableId", odata.maxpagesize=100'};

const deltaPageSchema = z.object({
  // A removal or a change of the read state has no `receivedDateTime`.
  value: z.array(
    z.object({
      id: z.string(),
      receivedDateTime: z.string().optional(),
      internetMessageId: z.string().nullish(),
    }),
  ),
  '@odata.nextLink': z.string().optional(),
  '@odata.deltaLink': z.string().optional(),
});

interface MessageSummary {
  id: string;
  messageId: string;
  receivedAt: number;
}

interface Delta {
  /** Without repeats, oldest first. */
  messages: MessageSummary[];
  deltaLink: string;
}

/** Graph guarantees no order, so all pages are read before a reply can be imported ahead of its request. */
async function readPages(client: Client, firstLink: string): Promise<Delta> {
  const messagesById = new Map<string, MessageSummary>();
  let link = firstLink;
  for (;;) {
    const page = deltaPageSchema.parse(
      await client.api(link).headers(HEADERS).get(),
    );
    for (const {id, receivedDateTime, internetMessageId} of page.value) {
      if (receivedDateTime)
        messagesById.set(id, {
          id,
          messageId: internetMessageId ?? '',
          receivedAt: Date.parse(receivedDateTime),
        });
    }
    if (!page['@odata.nextLink']) {
      return {
        messages: [...messagesById.values()].sort(
          (first, second) => first.receivedAt - second.receivedAt,
        ),
        deltaLink: z.string().parse(page['@odata.deltaLink']),
      };
    }
    link = page['@odata.nextLink'];
  }
}

async function readDelta(
  client: Client,
  userPath: string,
  {cursor, importFromAt}: FetchRange,
): Promise<Delta> {
  if (cursor && 'deltaLink' in cursor) {
    try {
      return await readPages(client, cursor.deltaLink);
    } catch (error) {
      if (!isSyncStateLost(error)) throw error;
    }
  }
  const filter = `receivedDateTime ge ${new Date(importFromAt).toISOString()}`;
  return readPages(
    client,
    `${userPath}/mailFolders/inbox/messages/delta?$select=receivedDateTime,internetMessageId&$filter=${filter}`,
  );
}

/** Stops reading above `MAX_MAIL_BYTES`. Returns null for a message that was deleted since it was listed. */
async function downloadMail(
  client: Client,
  userPath: string,
  {id, receivedAt}: MessageSummary,
): Promise<RawMail | null> {
  const parts: Uint8Array[] = [];
  let size = 0;
  try {
    const request = client
      .api(`${userPath}/messages/${encodeURIComponent(id)}/$value`)
      .headers(HEADERS);
    for await (const part of (await request.getStream()) as AsyncIterable<Uint8Array>) {
      parts.push(part);
      size += part.length;
      if (size > MAX_MAIL_BYTES) break;
    }
  } catch (error) {
    if (hasGraphStatus(error, 404)) return null;
    throw error;
  }
  return {source: Buffer.concat(parts), size, receivedAt};
}

/** The cursor advances with the last batch. An interrupted poll lists the same messages again and skips the imported ones. */
export async function* fetchInboxDelta(
  client: Client,
  userPath: string,
  range: FetchRange,
): AsyncGenerator<MailBatch> {
  const {messages, deltaLink} = await readDelta(client, userPath, range);
  const knownIds = await range.findKnownIds(
    messages.map(({messageId}) => messageId),
  );
  const newMessages = messages.filter(
    ({messageId, receivedAt}) =>
      !knownIds.has(messageId) && receivedAt >= range.importFromAt,
  );
  let mails: RawMail[] = [];
  for (
    let index = 0;
    index < newMessages.length;
    index += CONCURRENT_DOWNLOAD_COUNT
  ) {
    const downloads = await Promise.all(
      newMessages
        .slice(index, index + CONCURRENT_DOWNLOAD_COUNT)
        .map(message => downloadMail(client, userPath, message)),
    );
    for (const mail of downloads.filter(download => download !== null)) {
      const batchBytes = mails.reduce(
        (total, {size}) => total + size,
        mail.size,
      );
      if (
        mails.length === MAX_BATCH_MAIL_COUNT ||
        (mails.length > 0 && batchBytes > MAX_BATCH_BYTES)
      ) {
        yield {mails, cursor: range.cursor};
        mails = [];
      }
      mails.push(mail);
    }
  }
  yield {mails, cursor: {deltaLink}};
}
