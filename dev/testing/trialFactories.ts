import type {Tenant} from '@servitakt/domain';
import type {TestTenant} from './TestTenant';

/** Moves the end of the trial without running the expiry job. */
export function setTrialEnd(
  tenant: TestTenant,
  trialEndsAt: number,
): Promise<Tenant> {
  return tenant.changeRecords(async records =>
    records.update('tenants', await records.get('tenants', tenant.id), {
      plan: 'trial',
      trialEndsAt,
    }),
  );
}
