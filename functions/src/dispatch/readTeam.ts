import {
  buildQuery,
  isOnDuty,
  organisationQueries,
  type TeamMember,
  type Ticket,
} from '@servitakt/domain';
import type {RecordTransaction} from '../records/RecordTransaction';

/**
 * Reads everything that dispatch knows about the active staff: workload and availability.
 * Any source of absence belongs here.
 * `waitingTickets` do not count toward the workload of their present assignee.
 */
export async function readTeam(
  records: RecordTransaction,
  waitingTickets: readonly Ticket[],
): Promise<TeamMember[]> {
  // Locked workloads would deadlock. Reading the counter before them makes this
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
  const workloads = await records.readUnlocked(
    'workloads',
    staff.map(({id}) => id),
  );
  return staff.map(user => {
    const {openMinutes = 0, openTicketCount = 0} =
      workloads.find(({id}) => id === user.id) ?? {};
    const ownTickets = waitingTickets.filter(
      ({assigneeId, isClosed}) => assigneeId === user.id && !isClosed,
    );
    return {
      user,
      openMinutes: ownTickets.reduce(
        (minutes, ticket) => minutes - ticket.estimatedMinutes,
        openMinutes,
      ),
      openTicketCount: openTicketCount - ownTickets.length,
      isAvailable: isOnDuty(user, tenant, records.now),
    };
  });
}
