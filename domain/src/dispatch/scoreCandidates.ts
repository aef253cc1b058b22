import type {User} from '../organisation/user';
import {isAssignable} from '../tickets/assignment';
import type {Ticket} from '../tickets/ticket';
import type {
  CandidateScore,
  DispatchDecision,
  DispatchExclusion,
} from './dispatchDecision';

export const SCORE_WEIGHTS = {
  skillMatch: 0.4,
  freeCapacity: 0.3,
  availability: 0.3,
} as const;

const CRITICAL_FACTOR = 1.5;

/** Scores are rounded to this precision, so that floating-point error decides no tie. */
const SCORE_PRECISION = 1e9;

/** An active staff member at the time of a dispatch. */
export interface TeamMember {
  user: User;
  /** The sum of `estimatedMinutes` over the user's open tickets. */
  openMinutes: number;
  openTicketCount: number;
  isAvailable: boolean;
}

export type ScoredTicket = Pick<
  Ticket,
  'requiredSkills' | 'departmentId' | 'priority'
>;

function getSkillMatch({skills}: User, {requiredSkills}: ScoredTicket): number {
  if (requiredSkills.length === 0) return 1;
  const ownSkills = skills.map(skill => skill.toLowerCase());
  const matches = requiredSkills.filter(skill =>
    ownSkills.includes(skill.toLowerCase()),
  );
  return matches.length / requiredSkills.length;
}

function findExclusionReason(
  {user}: TeamMember,
  ticket: ScoredTicket,
): DispatchExclusion['reason'] | null {
  if (!isAssignable(user, ticket.departmentId)) return 'otherDepartment';
  if (user.weeklyCapacityH === 0) return 'noCapacity';
  return getSkillMatch(user, ticket) === 0 ? 'noMatchingSkill' : null;
}

function scoreMember(
  {user, openMinutes, openTicketCount, isAvailable}: TeamMember,
  ticket: ScoredTicket,
  priorityFactor: number,
): CandidateScore {
  const capacityMinutes = Math.ceil(user.weeklyCapacityH * 60);
  const skillMatch = getSkillMatch(user, ticket);
  const freeCapacity = Math.max(0, 1 - openMinutes / capacityMinutes);
  const availability = isAvailable ? 1 : 0;
  const score =
    priorityFactor *
    (SCORE_WEIGHTS.skillMatch * skillMatch +
      SCORE_WEIGHTS.freeCapacity * freeCapacity +
      SCORE_WEIGHTS.availability * availability);
  return {
    userId: user.id,
    name: user.name,
    skillMatch,
    freeCapacity,
    availability,
    score: Math.round(score * SCORE_PRECISION) / SCORE_PRECISION,
    openMinutes,
    capacityMinutes,
    openTicketCount,
  };
}

/** Ranks by score, then by fewest open tickets, then in the order of `team`. */
export function scoreCandidates(
  ticket: ScoredTicket,
  team: readonly TeamMember[],
): DispatchDecision {
  const priorityFactor = ticket.priority === 'critical' ? CRITICAL_FACTOR : 1;
  const candidates: CandidateScore[] = [];
  const exclusions: DispatchExclusion[] = [];
  for (const member of team) {
    const {id: userId, name} = member.user;
    const reason = findExclusionReason(member, ticket);
    if (reason) exclusions.push({userId, name, reason});
    else candidates.push(scoreMember(member, ticket, priorityFactor));
  }
  candidates.sort(
    (left, right) =>
      right.score - left.score || left.openTicketCount - right.openTicketCount,
  );
  const {requiredSkills} = ticket;
  return {requiredSkills, priorityFactor, candidates, exclusions};
}
