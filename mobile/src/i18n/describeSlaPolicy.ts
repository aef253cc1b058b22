import {
  hasUniformTargets,
  prioritySchema,
  type SlaPolicy,
  type SlaTarget,
} from '@servitakt/domain';
import type {TFunction} from 'i18next';
import {describeWorkingHours} from './describeWorkingHours';

function describeTarget(t: TFunction, target: SlaTarget): string {
  return t('sla.target', target);
}

function describeCoverage(t: TFunction, {serviceHours}: SlaPolicy): string {
  return serviceHours
    ? describeWorkingHours(t, serviceHours)
    : t('sla.coverages.always');
}

/** Returns one line per target and one for the hours that count. */
export function describeSlaPolicy(t: TFunction, policy: SlaPolicy): string {
  const lines = hasUniformTargets(policy)
    ? [describeTarget(t, policy.targets.normal)]
    : prioritySchema.options.map(
        priority =>
          `${t(`tickets.priorities.${priority}`)}: ${describeTarget(t, policy.targets[priority])}`,
      );
  return [...lines, describeCoverage(t, policy)].join('\n');
}
