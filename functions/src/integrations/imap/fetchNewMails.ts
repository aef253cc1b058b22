import {DAY_MS} from '@servitakt/domain';
import type {FetchMessageObject, ImapFlow} from 'imapflow';
import type {ServerAccount} from '../../mail/hostGuard';
import {
  MAX_BATCH_BYTES,
  MAX_BATCH_MAIL_COUNT,
  MAX_MAIL_BYTES,
  type RawMail,
} from '../../mail/incomingMail';
import type {FetchRange, MailBatch} from '../../mail/mailboxClient';
import {MailboxAccessError} from '../../mail/MailboxAccessError';
import {convertImapError, createImapClient} from './imapClient';

/** Ends a stalled session before the next scheduled poll, which waits for this one. */
const SESSION_TIMEOUT_MS = 50_000;

interface MessageSummary {
  uid: number;
  size: number;
  receivedAt: number;
}

async function searchNewUids(
  client: ImapFlow,
  lastUid: number,
  importFromAt: number,
): Promise<number[]> {
  // SINCE compares days in the server's time zone, so it only narrows the candidates.
  const uids = await client.search(
    {uid: `${lastUid + 1}:*`, since: new Date(importFromAt - DAY_MS)},
    {uid: true},
  );
  if (!uids) throw new MailboxAccessError('commandRefused');
  // `n:*` includes the newest message even if its UID is below n.
  return uids
    .filter(uid => uid > lastUid)
    .sort((first, second) => first - second);
}

async function fetchSummaries(
  client: ImapFlow,
  uids: number[],
): Promise<MessageSummary[]> {
  const messages = await client.fetchAll(
    uids,
    {size: true, internalDate: true},
    {uid: true},
  );
  return messages
    .flatMap(({uid, size, internalDate}) =>
      // An unsolicited flag update has no size.
      size === undefined
        ? []
        : {
            uid,
            size,
            receivedAt: new Date(internalDate ?? NaN).getTime() || Date.now(),
          },
    )
    .sort((first, second) => first.uid - second.uid);
}

/** A message above `MAX_BATCH_BYTES` forms a group of its own. */
function groupBySize(summaries: MessageSummary[]): MessageSummary[][] {
  const groups: MessageSummary[][] = [];
  let groupBytes = Infinity;
  for (const summary of summaries) {
    if (groupBytes + summary.size > MAX_BATCH_BYTES) {
      groups.push([]);
      groupBytes = 0;
    }
    groups.at(-1)?.push(summary);
    groupBytes += summary.size;
  }
  return groups;
}

function findContent(
  messages: FetchMessageObject[],
  uid: number,
): Buffer | undefined {
  return messages
    .filter(message => message.uid === uid)
    .map(({source, headers}) => source ?? headers)
    .find(Boolean);
}

/** Leaves out a message that was deleted since its summary was fetched. */
async function fetchContents(
  client: ImapFlow,
  group: MessageSummary[],
): Promise<RawMail[]> {
  const isTooLarge = group.some(({size}) => size > MAX_MAIL_BYTES);
  const messages = await client.fetchAll(
    group.map(({uid}) => uid),
    isTooLarge ? {headers: true} : {source: true},
    {uid: true},
  );
  return group
    .filter(({uid}) => messages.some(message => message.uid === uid))
    .map(({uid, size, receivedAt}) => ({
      source: findContent(messages, uid) ?? Buffer.alloc(0),
      size,
      receivedAt,
    }));
}

async function* fetchBatches(
  client: ImapFlow,
  {cursor, importFromAt}: FetchRange,
): AsyncGenerator<MailBatch> {
  const inbox = await client.mailboxOpen('INBOX', {readOnly: true});
  if (inbox.exists === 0) return;
  const uidValidity = String(inbox.uidValidity);
  const isCursorValid =
    cursor && 'uidValidity' in cursor && cursor.uidValidity === uidValidity;
  const lastUid = isCursorValid ? cursor.lastUid : 0;
  const uids = await searchNewUids(client, lastUid, importFromAt);

  for (let index = 0; index < uids.length; index += MAX_BATCH_MAIL_COUNT) {
    const summaries = await fetchSummaries(
      client,
      uids.slice(index, index + MAX_BATCH_MAIL_COUNT),
    );
    for (const group of groupBySize(summaries)) {
      const dueMessages = group.filter(
        ({receivedAt}) => receivedAt >= importFromAt,
      );
      const mails =
        dueMessages.length > 0 ? await fetchContents(client, dueMessages) : [];
      yield {
        mails,
        cursor: {uidValidity, lastUid: Math.max(...group.map(({uid}) => uid))},
      };
    }
  }
}

export async function* fetchNewMails(
  account: ServerAccount,
  range: FetchRange,
): AsyncGenerator<MailBatch> {
  const client = await createImapClient(account);
  const timeout = setTimeout(() => client.close(), SESSION_TIMEOUT_MS);
  try {
    await client.connect();
    yield* fetchBatches(client, range);
    await client.logout();
  } catch (error) {
    throw convertImapError(error);
  } finally {
    clearTimeout(timeout);
    client.close();
  }
}

export async function checkInbox(account: ServerAccount): Promise<void> {
  const client = await createImapClient(account);
  try {
    await client.connect();
    await client.mailboxOpen('INBOX', {readOnly: true});
    await client.logout();
  } catch (error) {
    throw convertImapError(error);
  } finally {
    client.close();
  }
}
