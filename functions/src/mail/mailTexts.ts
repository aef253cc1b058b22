import {
  MAX_ATTACHMENT_MEGABYTES,
  MAX_NAME_LENGTH,
  type Language,
  type Tenant,
  type Ticket,
} from '@servitakt/domain';
import type {IncomingMail} from './incomingMail';
import {truncateText} from './truncateText';

const TEXTS = {
  de: {
    untitled: 'E-Mail ohne Betreff',
    unreadable: 'Nicht lesbare E-Mail',
    malformed:
      'Diese E-Mail ist beschädigt und konnte nicht gelesen werden. Das Original liegt im Postfach.',
    tooLarge: `Diese E-Mail ist größer als ${MAX_ATTACHMENT_MEGABYTES} MB und wurde ohne Inhalt übernommen. Das Original liegt im Postfach.`,
    truncated:
      'Diese E-Mail ist sehr lang und wurde gekürzt. Das Original liegt im Postfach.',
  },
  en: {
    untitled: 'Mail without a subject',
    unreadable: 'Unreadable mail',
    malformed:
      'This mail is damaged and could not be read. The original is in the mailbox.',
    tooLarge: `This mail is larger than ${MAX_ATTACHMENT_MEGABYTES} MB and was imported without its content. The original is in the mailbox.`,
    truncated:
      'This mail is very long and was shortened. The original is in the mailbox.',
  },
};

export function buildTicketTitle(
  {subject, problem}: IncomingMail,
  language: Language,
): string {
  const {untitled, unreadable} = TEXTS[language];
  if (subject) return truncateText(subject, MAX_NAME_LENGTH);
  return problem === 'malformed' ? unreadable : untitled;
}

/** Puts a notice above `body` if it is not the whole mail. */
export function prependProblemNotice(
  body: string,
  {problem}: IncomingMail,
  language: Language,
): string {
  return problem ? `${TEXTS[language][problem]}\n\n${body}`.trim() : body;
}

/** It repeats nothing of the received text, so that it cannot relay spam to a forged sender. */
export function buildAcknowledgementText(
  {number}: Ticket,
  {language, name}: Tenant,
): string {
  const tag = `[#${String(number)}]`;
  return {
    de: `Guten Tag,\n\nvielen Dank für Ihre Nachricht. Wir bearbeiten sie als Ticket ${tag} und melden uns bei Ihnen.\n\nWenn Sie etwas ergänzen möchten, antworten Sie einfach auf diese E-Mail.\n\n${name}`,
    en: `Hello,\n\nThank you for your message. We are handling it as ticket ${tag} and will get back to you.\n\nTo add anything, simply reply to this mail.\n\n${name}`,
  }[language];
}
