import {buildUniformTargets, type SlaTarget} from '@servitakt/domain';
import type {TestTenant} from './TestTenant';

/** Round the clock, with `target` for every priority but critical, which has 1 and 4 hours. */
export function setSlaPolicy(
  tenant: TestTenant,
  target: SlaTarget = {slaResponseH: 2, slaResolveH: 8},
): Promise<void> {
  const targets = {
    ...buildUniformTargets(target),
    critical: {slaResponseH: 1, slaResolveH: 4},
  };
  return tenant.runCommand('setDefaultSlaPolicy', {
    slaPolicy: {targets, serviceHours: null},
  });
}
