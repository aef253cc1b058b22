import type {SlaPolicy} from '@servitakt/domain';
import type {TestTenant} from '../testing/TestTenant';

/** Round the clock, so that the same tickets are on time and at risk at any time of day. */
const DEMO_POLICY: SlaPolicy = {
  targets: {
    critical: {slaResponseH: 1, slaResolveH: 4},
    high: {slaResponseH: 4, slaResolveH: 240},
    normal: {slaResponseH: 8, slaResolveH: 336},
    low: {slaResponseH: 24, slaResolveH: 480},
  },
  serviceHours: null,
};

export function seedSlaPolicy(tenant: TestTenant): Promise<void> {
  return tenant.runCommand('setDefaultSlaPolicy', {slaPolicy: DEMO_POLICY});
}
