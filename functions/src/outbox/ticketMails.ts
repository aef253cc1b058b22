import type {Dependencies} from '../dependencies';
import {deliverAcknowledgement} from '../mail/acknowledgements';
import {deliverReply} from '../mail/deliverReply';
import {listDueMails, runAttempt, type MailKey} from './outbox';

export function deliverTicketMails(
  dependencies: Dependencies,
  key: MailKey,
): Promise<void> {
  return runAttempt(
    dependencies,
    'outboxTicketMails',
    key,
    async ({kind, tenantId, entryIds, attemptCount}) => {
      for (const entryId of entryIds) {
        if (kind === 'acknowledgement')
          await deliverAcknowledgement(dependencies, tenantId, entryId);
        else if (
          !(await deliverReply(dependencies, tenantId, entryId, attemptCount))
        )
          return false;
      }
      return true;
    },
  );
}

/** Repeats the failed replies and acknowledgements of all tenants. */
export async function deliverDueTicketMails(
  dependencies: Dependencies,
): Promise<void> {
  const keys = await listDueMails(dependencies, 'outboxTicketMails');
  await Promise.all(keys.map(key => deliverTicketMails(dependencies, key)));
}
