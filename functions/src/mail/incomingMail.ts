export const MAX_MAIL_MEGABYTES = 35;
export const MAX_MAIL_BYTES = MAX_MAIL_MEGABYTES * 1024 * 1024;

/** A message as a provider delivers it. */
export interface RawMail {
  /** Only the header block if `size` exceeds `MAX_MAIL_BYTES`. */
  source: Buffer;
  size: number;
  receivedAt: number;
}

/** Why the stored text is not the whole mail. */
export type MailProblem = 'malformed' | 'tooLarge' | 'truncated';

/** A decoded message. Every field is bounded, so that it fits into one document. */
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
  attachmentNames: string[];
  receivedAt: number;
  isAutomatic: boolean;
  /** A bounce or a read receipt. */
  isReport: boolean;
  isBounce: boolean;
  problem: MailProblem | null;
}
