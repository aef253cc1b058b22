import {MAX_ATTACHMENT_BYTES} from '@servitakt/domain';
import type {ServerFile} from '../attachments/attachments';

/** The original is stored as an attachment. */
export const MAX_MAIL_BYTES = MAX_ATTACHMENT_BYTES;
export const MAX_BATCH_MAIL_COUNT = 50;
/** Keeps the texts, files and audit entries of a batch below Firestore's 10 MiB per commit. */
export const MAX_BATCH_BYTES = 1024 * 1024;

/** A message as a provider delivers it. */
export interface RawMail {
  /** Only the beginning if `size` exceeds `MAX_MAIL_BYTES`. */
  source: Buffer;
  size: number;
  receivedAt: number;
}

/** Why the stored text is not the whole mail. */
export type MailProblem = 'malformed' | 'tooLarge' | 'truncated';

/** A decoded message. Every field but the files is bounded, so that it fits into one document. */
export interface IncomingMail {
  /** The Message-ID header, or one derived from the content. */
  messageId: string;
  /** From In-Reply-To and References, the nearest ancestor first. */
  ancestorIds: string[];
  /** In lower case. Empty if the mail names no sender. */
  from: string;
  fromName: string | null;
  to: string[];
  cc: string[];
  replyTo: string | null;
  subject: string;
  text: string;
  attachments: ServerFile[];
  /** Null if the mail is too large. */
  original: ServerFile | null;
  receivedAt: number;
  isAutomatic: boolean;
  /** The sender is a mailing list or has asked for no automatic reply. */
  refusesAutoReply: boolean;
  /** A bounce or a read receipt. */
  isReport: boolean;
  isBounce: boolean;
  problem: MailProblem | null;
}
