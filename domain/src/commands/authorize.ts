import {hasPermission, type Role} from '../access/permissions';
import {
  getMinimumPlan,
  isModuleInPlan,
  type Entitlement,
} from '../access/plans';
import type {CommandDefinition} from './commandDefinition';
import type {Failure} from './failure';

/** Returns why `role` may not run the command under `entitlement`, or null if it may. */
export function findAuthorizationFailure(
  {permission, module, isAllowedWhileReadOnly}: CommandDefinition,
  role: Role,
  entitlement: Entitlement,
): Failure | null {
  if (!hasPermission(role, permission)) return {kind: 'permissionDenied'};
  if (entitlement.isReadOnly && !isAllowedWhileReadOnly) {
    // The app explains `readOnly` with the plan, which is internal.
    return role === 'portal'
      ? {kind: 'ruleViolated', rule: 'portalReadOnly'}
      : {kind: 'readOnly'};
  }
  if (!isModuleInPlan(entitlement.plan, module)) {
    return {kind: 'planRequired', plan: getMinimumPlan(module)};
  }
  return null;
}
