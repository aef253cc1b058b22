import {MAX_NAME_LENGTH} from '@servitakt/domain';
import type {AddressObject, ParsedMail} from 'mailparser';
import type {IncomingMail} from './incomingMail';
import {truncateText} from './truncateText';

const MAX_HEADER_LENGTH = 998;
const MAX_ADDRESS_LENGTH = 254;
const MAX_ADDRESS_COUNT = 50;
const MAX_ANCESTOR_COUNT = 20;

type MailHeaders = Omit<
  IncomingMail,
  'messageId' | 'text' | 'attachments' | 'original' | 'receivedAt' | 'problem'
> & {messageId: string | null};

/** Returns the undecoded value of the first header `name` in lower case, or '' if it is absent. */
export function getHeaderValue(
  {headerLines}: ParsedMail,
  name: string,
): string {
  const line = headerLines.find(({key}) => key === name)?.line ?? '';
  return line
    .slice(line.indexOf(':') + 1)
    .trim()
    .toLowerCase();
}

function listAddresses(header: AddressObject | AddressObject[] = []): string[] {
  return [header]
    .flat()
    .flatMap(({value}) => value)
    .flatMap(entry => entry.group ?? entry)
    .map(({address = ''}) =>
      truncateText(address.toLowerCase(), MAX_ADDRESS_LENGTH),
    )
    .filter(address => address.includes('@'))
    .slice(0, MAX_ADDRESS_COUNT);
}

function listMessageIds(header: string | string[] = []): string[] {
  const messageIds =
    [header]
      .flat()
      .join(' ')
      .match(/<[^<>]+>/g) ?? [];
  return messageIds.map(id => truncateText(id, MAX_HEADER_LENGTH));
}

function isReport(mail: ParsedMail): boolean {
  return getHeaderValue(mail, 'content-type').startsWith('multipart/report');
}

function isBounce(mail: ParsedMail): boolean {
  return (
    isReport(mail) &&
    getHeaderValue(mail, 'content-type').includes('delivery-status')
  );
}

function isAutomatic(mail: ParsedMail): boolean {
  return (
    isReport(mail) ||
    !/^(no\b|$)/.test(getHeaderValue(mail, 'auto-submitted')) ||
    /^(bulk|list|junk|auto_reply)/.test(getHeaderValue(mail, 'precedence')) ||
    getHeaderValue(mail, 'return-path') === '<>' ||
    ['x-autoreply', 'x-autorespond'].some(name => mail.headers.has(name))
  );
}

export function normalizeLine(text: string, maxLength: number): string {
  return truncateText(text.replace(/[\s\p{Cc}]+/gu, ' ').trim(), maxLength);
}

export function readMailHeaders(mail: ParsedMail): MailHeaders {
  const ancestorIds = new Set([
    ...listMessageIds(mail.inReplyTo),
    ...listMessageIds(mail.references).reverse(),
  ]);
  return {
    messageId: listMessageIds(mail.messageId)[0] ?? null,
    ancestorIds: [...ancestorIds].slice(0, MAX_ANCESTOR_COUNT),
    from: listAddresses(mail.from)[0] ?? '',
    fromName:
      normalizeLine(mail.from?.value[0]?.name ?? '', MAX_NAME_LENGTH) || null,
    to: listAddresses(mail.to),
    cc: listAddresses(mail.cc),
    replyTo: listAddresses(mail.replyTo)[0] ?? null,
    subject: normalizeLine(mail.subject ?? '', MAX_HEADER_LENGTH),
    isAutomatic: isAutomatic(mail),
    refusesAutoReply:
      getHeaderValue(mail, 'list-id') !== '' ||
      /\b(all|autoreply)\b/.test(
        getHeaderValue(mail, 'x-auto-response-suppress'),
      ),
    isReport: isReport(mail),
    isBounce: isBounce(mail),
  };
}
