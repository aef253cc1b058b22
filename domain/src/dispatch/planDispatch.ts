import type {Ticket} from '../tickets/ticket';
import type {DispatchDecision} from './dispatchDecision';
import {
  scoreCandidates,
  type ScoredTicket,
  type TeamMember,
} from './scoreCandidates';

type WaitingTicket = ScoredTicket &
  Pick<Ticket, 'estimatedMinutes' | 'slaDueAt'>;

interface PlannedDispatch<Row> {
  ticket: Row;
  decision: DispatchDecision;
}

function isAssignedEarlier(
  left: PlannedDispatch<WaitingTicket>,
  right: PlannedDispatch<WaitingTicket>,
): boolean {
  const leftScore = left.decision.candidates[0]?.score ?? 0;
  const rightScore = right.decision.candidates[0]?.score ?? 0;
  if (leftScore !== rightScore) return leftScore > rightScore;
  return (
    (left.ticket.slaDueAt ?? Infinity) < (right.ticket.slaDueAt ?? Infinity)
  );
}

function addWorkload(
  team: readonly TeamMember[],
  {ticket, decision}: PlannedDispatch<WaitingTicket>,
): TeamMember[] {
  return team.map(member =>
    member.user.id === decision.candidates[0]?.userId
      ? {
          ...member,
          openMinutes: member.openMinutes + ticket.estimatedMinutes,
          openTicketCount: member.openTicketCount + 1,
        }
      : member,
  );
}

/**
 * Decides `tickets` one by one: the highest weighted score first, then the earliest
 * `slaDueAt`. Each assignment adds to its assignee's workload, so a burst spreads.
 */
export function planDispatch<Row extends WaitingTicket>(
  tickets: readonly Row[],
  team: readonly TeamMember[],
): PlannedDispatch<Row>[] {
  const plan: PlannedDispatch<Row>[] = [];
  let waitingTickets = tickets;
  let currentTeam = team;
  while (waitingTickets.length > 0) {
    const next = waitingTickets
      .map(ticket => ({ticket, decision: scoreCandidates(ticket, currentTeam)}))
      .reduce((first, other) =>
        isAssignedEarlier(other, first) ? other : first,
      );
    plan.push(next);
    waitingTickets = waitingTickets.filter(ticket => ticket !== next.ticket);
    currentTeam = addWorkload(currentTeam, next);
  }
  return plan;
}
