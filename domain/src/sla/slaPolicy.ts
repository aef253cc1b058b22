import {z} from 'zod';
import {workingHoursSchema} from '../organisation/workingHours';

const slaHoursSchema = z.number().min(0.25).max(1000);

export const slaTargetSchema = z
  .object({slaResponseH: slaHoursSchema, slaResolveH: slaHoursSchema})
  .refine(({slaResponseH, slaResolveH}) => slaResponseH <= slaResolveH, {
    path: ['slaResolveH'],
    params: {isBeforeResponse: true},
  });
export type SlaTarget = z.infer<typeof slaTargetSchema>;

export const slaPolicySchema = z.object({
  /** By priority. */
  targets: z.object({
    low: slaTargetSchema,
    normal: slaTargetSchema,
    high: slaTargetSchema,
    critical: slaTargetSchema,
  }),
  /** Null means round the clock, holidays included. */
  serviceHours: workingHoursSchema
    .refine(shifts => shifts.some(shift => shift !== null))
    .nullable(),
});
export type SlaPolicy = z.infer<typeof slaPolicySchema>;

export function buildUniformTargets(target: SlaTarget): SlaPolicy['targets'] {
  return {low: target, normal: target, high: target, critical: target};
}

export function hasUniformTargets({targets}: SlaPolicy): boolean {
  return Object.values(targets).every(
    ({slaResponseH, slaResolveH}) =>
      slaResponseH === targets.normal.slaResponseH &&
      slaResolveH === targets.normal.slaResolveH,
  );
}

/** The one lookup of the policy that a new ticket starts under. Null means no SLA. */
export function findSlaPolicy(tenant: {
  slaPolicy: SlaPolicy | null;
}): SlaPolicy | null {
  return tenant.slaPolicy;
}
