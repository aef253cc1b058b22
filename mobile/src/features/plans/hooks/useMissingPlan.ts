import {
  getMinimumPlan,
  isModuleInPlan,
  type Module,
  type PaidPlan,
} from '@servitakt/domain';
import {useEntitlement} from '@app/hooks/useEntitlement';

/** Returns the smallest plan that has `module`, or null if the tenant's plan has it. */
export function useMissingPlan(module: Module): PaidPlan | null {
  return isModuleInPlan(useEntitlement().plan, module)
    ? null
    : getMinimumPlan(module);
}
