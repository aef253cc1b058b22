import {HOUR_MS} from '../calendar/calendarDay';
import type {HolidayCalendar} from '../calendar/holidays';
import type {Priority} from '../tickets/ticket';
import type {WorkflowStatus} from '../workflow/workflowStatus';
import {addServiceTime, measureServiceTime} from './serviceTime';
import {findSlaPolicy, type SlaPolicy} from './slaPolicy';
import {
  buildSlaFields,
  type SlaClock,
  type SlaClockName,
  type SlaFields,
  type TicketSla,
} from './ticketSla';

/** A clock is at risk once more than this share of its time is used. */
const RISK_FRACTION = 0.75;

export interface SlaContext {
  tenant: HolidayCalendar & {slaPolicy: SlaPolicy | null};
  now: number;
}

export interface SlaTicket {
  priority: Priority;
  sla: TicketSla | null;
}

type StatusFlags = Pick<WorkflowStatus, 'isClosed' | 'pausesSla'>;
type Timing = Pick<TicketSla, 'policy' | 'startedAt' | 'pausedMs'>;

export function getTargetMs(
  {targets}: SlaPolicy,
  priority: Priority,
  name: SlaClockName,
): number {
  const {slaResponseH, slaResolveH} = targets[priority];
  return Math.round(
    (name === 'response' ? slaResponseH : slaResolveH) * HOUR_MS,
  );
}

function computeDeadlines(
  {policy, startedAt, pausedMs}: Timing,
  priority: Priority,
  name: SlaClockName,
  tenant: HolidayCalendar,
): Pick<SlaClock, 'dueAt' | 'riskAt'> {
  const calendar = {serviceHours: policy.serviceHours, tenant};
  const targetMs = getTargetMs(policy, priority, name);
  const riskMs = Math.round(targetMs * RISK_FRACTION);
  return {
    dueAt: addServiceTime(startedAt, pausedMs + targetMs, calendar),
    riskAt: addServiceTime(startedAt, pausedMs + riskMs, calendar),
  };
}

/** A completed clock keeps the deadline that it was measured against. */
function rescheduleClocks(
  sla: TicketSla,
  priority: Priority,
  tenant: HolidayCalendar,
): TicketSla {
  const rescheduleClock = (name: SlaClockName): SlaClock =>
    sla[name].completedAt === null
      ? {...sla[name], ...computeDeadlines(sla, priority, name, tenant)}
      : sla[name];
  return {
    ...sla,
    response: rescheduleClock('response'),
    resolution: rescheduleClock('resolution'),
  };
}

function completeClock(
  sla: TicketSla,
  name: SlaClockName,
  now: number,
): TicketSla {
  const completedAt = sla[name].completedAt ?? sla.pausedAt ?? now;
  return {...sla, [name]: {...sla[name], completedAt}};
}

export function startSla(
  priority: Priority,
  {pausesSla}: StatusFlags,
  {tenant, now}: SlaContext,
): SlaFields {
  const policy = findSlaPolicy(tenant);
  if (!policy) return buildSlaFields(null);
  const timing = {policy, startedAt: now, pausedMs: 0};
  const startClock = (name: SlaClockName): SlaClock => ({
    ...computeDeadlines(timing, priority, name, tenant),
    completedAt: null,
    isBreachNotified: false,
  });
  return buildSlaFields({
    ...timing,
    pausedAt: pausesSla ? now : null,
    response: startClock('response'),
    resolution: startClock('resolution'),
  });
}

/**
 * Closing completes both clocks. After a pause or a reopening, a clock continues
 * with the time that it had left. The response clock never restarts.
 */
export function applyStatusToSla(
  {sla, priority}: SlaTicket,
  {isClosed, pausesSla}: StatusFlags,
  {tenant, now}: SlaContext,
): SlaFields {
  if (!sla) return buildSlaFields(null);
  const pausedAt = sla.pausedAt ?? now;
  if (isClosed) {
    const answered = completeClock({...sla, pausedAt}, 'response', now);
    return buildSlaFields(completeClock(answered, 'resolution', now));
  }
  const open = {...sla, resolution: {...sla.resolution, completedAt: null}};
  if (pausesSla) return buildSlaFields({...open, pausedAt});
  if (sla.pausedAt === null) return buildSlaFields(sla);

  const calendar = {serviceHours: sla.policy.serviceHours, tenant};
  const pausedMs = sla.pausedMs + measureServiceTime(pausedAt, now, calendar);
  return buildSlaFields(
    rescheduleClocks({...open, pausedAt: null, pausedMs}, priority, tenant),
  );
}

/** The targets of the new `priority` count from the ticket's start. */
export function applyPriorityToSla(
  ticket: SlaTicket,
  priority: Priority,
  tenant: HolidayCalendar,
): SlaFields {
  const {sla} = ticket;
  return buildSlaFields(
    sla && priority !== ticket.priority
      ? rescheduleClocks(sla, priority, tenant)
      : sla,
  );
}

/** Only the first response counts. */
export function applyResponseToSla({sla}: SlaTicket, now: number): SlaFields {
  return buildSlaFields(sla && completeClock(sla, 'response', now));
}
