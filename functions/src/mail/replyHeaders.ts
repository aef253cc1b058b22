import {domainToASCII} from 'node:url';
import {getMailDomain, type Mailbox, type Ticket} from '@servitakt/domain';

/** Ends the Message-ID that intake gives a mail without one. */
export const DERIVED_ID_SUFFIX = '@content-hash.invalid>';

export function isDerivedMessageId(messageId: string): boolean {
  return messageId.endsWith(DERIVED_ID_SUFFIX);
}

/** Every attempt to send an entry uses the same Message-ID, so that a recipient can drop a duplicate. */
export function buildMessageId(entryId: string, {email}: Mailbox): string {
  return `<${entryId}@${domainToASCII(getMailDomain(email))}>`;
}

/** A tag in the title would route the answer to another ticket, so it is removed. */
export function buildReplySubject({number, title}: Ticket): string {
  const topic = title
    .replace(/\[#\d+\]/g, '')
    .replace(/^\s*((re|aw):\s*)+/i, '')
    .replace(/\s+/g, ' ')
    .trim();
  return `Re: [#${String(number)}] ${topic}`.trim();
}
