import type {MailboxError} from '@servitakt/domain';

/** A poll failed for a reason that the mailbox's admin is shown as `kind`. */
export class PollError extends Error {
  constructor(
    readonly kind: MailboxError,
    cause?: unknown,
  ) {
    super(`Mailbox poll failed with kind=${kind}`, {cause});
  }
}
