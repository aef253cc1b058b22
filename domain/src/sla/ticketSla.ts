import {z} from 'zod';
import {instantSchema} from '../records/fields';
import {slaPolicySchema} from './slaPolicy';

/** `slaRiskAt` of a ticket without a running clock. Firestore would sort null first. */
export const NO_SLA_RISK_AT = Date.UTC(9999, 0, 1);

export const slaClockNameSchema = z.enum(['response', 'resolution']);
export type SlaClockName = z.infer<typeof slaClockNameSchema>;

const slaClockSchema = z.object({
  dueAt: instantSchema,
  /** After this instant, less than 25 % of the time is left. */
  riskAt: instantSchema,
  /** The clock's last running instant, once the ticket is answered or closed. */
  completedAt: instantSchema.nullable(),
  isBreachNotified: z.boolean(),
});
export type SlaClock = z.infer<typeof slaClockSchema>;

const ticketSlaSchema = z.object({
  /** A copy, so that a later change of the policy leaves the ticket's targets alone. */
  policy: slaPolicySchema,
  startedAt: instantSchema,
  /** Set while the ticket is closed or in a status that pauses the SLA. */
  pausedAt: instantSchema.nullable(),
  /** The service time of the pauses that have ended. */
  pausedMs: z.number().int(),
  response: slaClockSchema,
  resolution: slaClockSchema,
});
export type TicketSla = z.infer<typeof ticketSlaSchema>;

/** The SLA of a ticket, and the copies of its instants that queries need. */
export const slaFieldsSchema = z.object({
  sla: ticketSlaSchema.nullable(),
  /** The resolution clock's `dueAt`. */
  slaDueAt: instantSchema.nullable(),
  /** The earliest `riskAt` of the running clocks. */
  slaRiskAt: instantSchema,
  /** The earliest `dueAt` of the running clocks whose breach has not been notified. */
  slaAlertAt: instantSchema.nullable(),
});
export type SlaFields = z.infer<typeof slaFieldsSchema>;

export function listRunningClocks(sla: TicketSla): SlaClockName[] {
  if (sla.pausedAt !== null) return [];
  return slaClockNameSchema.options.filter(
    name => sla[name].completedAt === null,
  );
}

export function buildSlaFields(sla: TicketSla | null): SlaFields {
  const clocks = sla ? listRunningClocks(sla).map(name => sla[name]) : [];
  const alertInstants = clocks
    .filter(({isBreachNotified}) => !isBreachNotified)
    .map(({dueAt}) => dueAt);
  return {
    sla,
    slaDueAt: sla?.resolution.dueAt ?? null,
    slaRiskAt: Math.min(NO_SLA_RISK_AT, ...clocks.map(({riskAt}) => riskAt)),
    slaAlertAt: alertInstants.length > 0 ? Math.min(...alertInstants) : null,
  };
}
