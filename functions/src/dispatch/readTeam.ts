import {
  buildQuery,
  isOnDuty,
  organisationQueries,
  ticketQueries,
  type TeamMember,
  type Ticket,
} from '@servitakt/domain';
import type {RecordTransaction} from '../records/RecordTransaction';

/**
 * Reads everything that dispatch knows about the active staff: workload, by one
 * aggregate per user, and availability. Any source of absence belongs here.
 * `waitingTickets` do not count toward the workload of their present assignee.
 */
export async function readTeam(
  records: RecordTransaction,
  waitingTickets: readonly Ticket[],
): Promise<TeamMember[]> {
  // The aggregates take no locks. Reading the counter before them makes this
  // transaction retry if another dispatch commits first, so bursts spread.
  const [tenant, staff] = await Promise.all([
    records.get('tenants', records.tenantId),
    records.listAll(
      buildQuery(organisationQueries.users, {
        equals: {active: true, customerId: null},
      }),
    ),
    records.allocateNumber('dispatches'),
  ]);
  return Promise.all(
    staff.map(async user => {
      const {count, sum} = await records.readTotals(
        buildQuery(ticketQueries.workload, {
          equals: {isClosed: false, assigneeId: user.id},
        }),
      );
      const ownTickets = waitingTickets.filter(
        ({assigneeId, isClosed}) => assigneeId === user.id && !isClosed,
      );
      return {
        user,
        openMinutes: ownTickets.reduce(
          (minutes, ticket) => minutes - ticket.estimatedMinutes,
          sum,
        ),
        openTicketCount: count - ownTickets.length,
        isAvailable: isOnDuty(user, tenant, records.now),
      };
    }),
  );
}
