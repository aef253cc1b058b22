import {z} from 'zod';
import {emailSchema} from '../records/fields';
import type {TicketEntry} from '../tickets/ticketEntry';

const MAX_CC_COUNT = 20;

export const recipientsSchema = z.object({
  to: emailSchema,
  cc: z.array(emailSchema).max(MAX_CC_COUNT),
});
export type Recipients = z.infer<typeof recipientsSchema>;

interface ReplyContext {
  /** The ticket's thread, newest first. */
  entries: readonly TicketEntry[];
  contactEmail: string | null;
  requesterEmail: string | null;
  mailboxAddresses: readonly string[];
}

function listEntryAddresses(entry: TicketEntry): string[] {
  if (entry.kind === 'portal') return [entry.from];
  if (entry.kind === 'reply') return [entry.to, ...entry.cc];
  if (
    entry.kind !== 'mail' ||
    entry.unverifiedSender ||
    entry.isAutomatic ||
    entry.isFromStaff
  )
    return [];
  return [entry.replyTo ?? entry.from, ...entry.to, ...entry.cc];
}

function isContactChange(entry: TicketEntry): boolean {
  return (
    entry.kind === 'history' &&
    entry.events.some(
      event => event.type === 'contactChanged' && event.contactName !== null,
    )
  );
}

/**
 * Continues the latest exchange with the customer, unless the ticket's contact
 * was changed since. Returns null if no address is known.
 */
export function getDefaultRecipients({
  entries,
  contactEmail,
  requesterEmail,
  mailboxAddresses,
}: ReplyContext): Recipients | null {
  const latestEntry = entries.find(
    entry =>
      listEntryAddresses(entry).length > 0 ||
      (contactEmail !== null && isContactChange(entry)),
  );
  const entryAddresses = latestEntry ? listEntryAddresses(latestEntry) : [];
  const addresses =
    entryAddresses.length > 0
      ? entryAddresses
      : [contactEmail ?? requesterEmail ?? ''];
  const [to, ...cc] = [...new Set(addresses)].filter(
    address =>
      !mailboxAddresses.includes(address) &&
      emailSchema.safeParse(address).success,
  );
  return to ? {to, cc: cc.slice(0, MAX_CC_COUNT)} : null;
}
