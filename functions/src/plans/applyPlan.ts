import type {PaidPlan, Tenant} from '@servitakt/domain';
import type {Dependencies} from '../dependencies';
import {runAuditedTransaction} from '../records/runAuditedTransaction';

/** Sets the plan, lifts the read-only state and closes the open request. */
export function applyPlan(
  dependencies: Pick<Dependencies, 'firestore' | 'getNow'>,
  tenantId: string,
  plan: PaidPlan,
): Promise<Tenant> {
  return runAuditedTransaction(
    dependencies,
    {tenantId, cause: 'applyPlan'},
    async records => {
      const tenant = await records.find('tenants', tenantId);
      if (!tenant) throw new Error(`No tenant has tenantId=${tenantId}`);
      return records.update('tenants', tenant, {
        plan,
        isReadOnly: false,
        requestedPlan: null,
      });
    },
  );
}
