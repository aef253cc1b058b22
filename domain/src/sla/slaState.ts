import {measureServiceTime} from './serviceTime';
import {getTargetMs, type SlaContext} from './slaTransitions';
import {
  listRunningClocks,
  type SlaClockName,
  type SlaFields,
  type TicketSla,
} from './ticketSla';
import type {Priority} from '../tickets/ticket';

export type SlaClockState =
  'onTrack' | 'atRisk' | 'breached' | 'paused' | 'met' | 'missed';

export function getClockState(
  sla: TicketSla,
  name: SlaClockName,
  now: number,
): SlaClockState {
  const {dueAt, riskAt, completedAt} = sla[name];
  if (completedAt !== null) return completedAt <= dueAt ? 'met' : 'missed';
  if (sla.pausedAt !== null) return 'paused';
  if (now > dueAt) return 'breached';
  return now > riskAt ? 'atRisk' : 'onTrack';
}

/** Whether a running clock has less than 25 % of its time left, or none. */
export function isSlaAtRisk(
  {slaRiskAt}: Pick<SlaFields, 'slaRiskAt'>,
  now: number,
): boolean {
  return now > slaRiskAt;
}

/** Returns the running clock that is due first. The response is never due after the resolution. */
export function findNextClock(sla: TicketSla): SlaClockName | null {
  return listRunningClocks(sla)[0] ?? null;
}

/** Returns the used share of a clock's service time. It is 1 after a breach. */
export function getUsedFraction(
  sla: TicketSla,
  priority: Priority,
  name: SlaClockName,
  {tenant, now}: SlaContext,
): number {
  const calendar = {serviceHours: sla.policy.serviceHours, tenant};
  const {dueAt} = sla[name];
  const remainingMs = measureServiceTime(sla.pausedAt ?? now, dueAt, calendar);
  return Math.max(0, 1 - remainingMs / getTargetMs(sla.policy, priority, name));
}

/** Returns the running clocks that are past `dueAt` and have not been notified. */
export function listUnnotifiedBreaches(
  sla: TicketSla,
  now: number,
): SlaClockName[] {
  return listRunningClocks(sla).filter(
    name =>
      getClockState(sla, name, now) === 'breached' &&
      !sla[name].isBreachNotified,
  );
}

function getNextDueAt({sla}: SlaFields): number {
  const name = sla && findNextClock(sla);
  return name ? sla[name].dueAt : Infinity;
}

/** Returns the tickets that are at risk, the earliest deadline first. */
export function listTicketsAtRisk<Row extends SlaFields>(
  tickets: readonly Row[],
  now: number,
): Row[] {
  return tickets
    .filter(ticket => isSlaAtRisk(ticket, now))
    .sort((left, right) => getNextDueAt(left) - getNextDueAt(right));
}

/** Moves the tickets at risk to the front. The others keep their order. */
export function sortByUrgency<Row extends SlaFields>(
  tickets: readonly Row[],
  now: number,
): Row[] {
  return [
    ...listTicketsAtRisk(tickets, now),
    ...tickets.filter(ticket => !isSlaAtRisk(ticket, now)),
  ];
}
