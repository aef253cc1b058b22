import {
  buildPermittedUsersQuery,
  buildSlaFields,
  encodeValue,
  listUnnotifiedBreaches,
  type Ticket,
} from '@servitakt/domain';
import * as logger from 'firebase-functions/logger';
import type {Dependencies} from '../dependencies';
import {notifyOfTicket} from '../notifications/ticketNotifications';
import {decodeRecord} from '../records/firestoreQuery';
import type {RecordTransaction} from '../records/RecordTransaction';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import {recordHistory} from '../tickets/recordHistory';

const MAX_TICKETS_PER_RUN = 200;

async function listRecipientIds(
  records: RecordTransaction,
  {assigneeId}: Ticket,
): Promise<string[]> {
  if (assigneeId !== null) return [assigneeId];
  const dispatchers = await records.listPage(
    buildPermittedUsersQuery('assignTickets'),
  );
  return dispatchers.map(({id}) => id);
}

/** Sets `isBreachNotified` in the transaction that notifies, so each clock notifies once. */
async function notifyOfBreaches(
  records: RecordTransaction,
  ticketId: string,
): Promise<void> {
  const ticket = await records.get('tickets', ticketId);
  let {sla} = ticket;
  if (!sla) return;
  for (const clock of listUnnotifiedBreaches(sla, records.now)) {
    sla = {...sla, [clock]: {...sla[clock], isBreachNotified: true}};
    records.update('tickets', ticket, buildSlaFields(sla));
    recordHistory(records, ticket, [{type: 'slaBreached', clock}]);
    const recipientIds = await listRecipientIds(records, ticket);
    await notifyOfTicket(records, recipientIds, ticket, {
      kind: 'slaBreached',
      clock,
    });
  }
}

/** Reads only due tickets, of all tenants. A notified ticket stops matching, so later runs take the rest. */
export async function notifySlaBreaches(
  dependencies: Dependencies,
): Promise<void> {
  const {docs} = await dependencies.firestore
    .collectionGroup('tickets')
    .where('slaAlertAt', '<', encodeValue('slaAlertAt', dependencies.getNow()))
    .orderBy('slaAlertAt')
    .limit(MAX_TICKETS_PER_RUN)
    .get();
  await Promise.all(
    docs.map(snapshot => {
      const {id, tenantId} = decodeRecord<'tickets'>(snapshot);
      return runAuditedTransaction(
        dependencies,
        {tenantId, cause: 'notifySlaBreaches'},
        records => notifyOfBreaches(records, id),
      ).catch((error: unknown) =>
        logger.error(
          `notifyOfBreaches failed for tenantId=${tenantId} ticketId=${id}`,
          error,
        ),
      );
    }),
  );
}
