import type {MailboxError} from '@servitakt/domain';

/** Reading from or sending through a mailbox failed for a reason that users are shown as `kind`. */
export class MailboxAccessError extends Error {
  constructor(
    readonly kind: MailboxError,
    cause?: unknown,
    /** How long the provider asked to wait. */
    readonly retryAfterMs = 0,
  ) {
    super(`Mailbox access failed with kind=${kind}`, {cause});
  }
}

export function getMailboxError(error: unknown): MailboxError {
  return error instanceof MailboxAccessError ? error.kind : 'internal';
}
