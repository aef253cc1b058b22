import {
  buildUniformTargets,
  hasUniformTargets,
  slaPolicySchema,
  slaTargetSchema,
  type Language,
  type SlaPolicy,
  type SlaTarget,
} from '@servitakt/domain';
import {z} from 'zod';
import {decimalTextSchema} from '@app/i18n/decimalTextSchema';

/** The order of `targets` when the form has one row per priority. */
export const FORM_PRIORITIES = ['critical', 'high', 'normal', 'low'] as const;

/** `targets` has no row without an SLA, one row for all priorities, or one row for each. */
export const slaFormSchema = z.object({
  targets: z.array(
    z
      .object({slaResponseH: decimalTextSchema, slaResolveH: decimalTextSchema})
      .pipe(slaTargetSchema),
  ),
  serviceHours: slaPolicySchema.shape.serviceHours,
});
export type SlaFormInput = z.input<typeof slaFormSchema>;
export type SlaFormOutput = z.output<typeof slaFormSchema>;

export const INITIAL_TARGET = {slaResponseH: '2', slaResolveH: '8'};

export function buildFormValues(
  policy: SlaPolicy | null,
  language: Language,
): SlaFormInput {
  if (!policy) return {targets: [], serviceHours: null};
  const formatHours = (hours: number): string =>
    hours.toLocaleString(language, {useGrouping: false});
  const targets: SlaTarget[] = hasUniformTargets(policy)
    ? [policy.targets.normal]
    : FORM_PRIORITIES.map(priority => policy.targets[priority]);
  return {
    targets: targets.map(({slaResponseH, slaResolveH}) => ({
      slaResponseH: formatHours(slaResponseH),
      slaResolveH: formatHours(slaResolveH),
    })),
    serviceHours: policy.serviceHours,
  };
}

export function buildPolicy({
  targets: [first, high, normal, low],
  serviceHours,
}: SlaFormOutput): SlaPolicy | null {
  if (!first) return null;
  const targets =
    high && normal && low
      ? {critical: first, high, normal, low}
      : buildUniformTargets(first);
  return {targets, serviceHours};
}
