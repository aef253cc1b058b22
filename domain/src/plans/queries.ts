import {
  hasPermission,
  roleSchema,
  type Permission,
} from '../access/permissions';
import {
  buildQuery,
  defineQuery,
  type RecordQuery,
} from '../queries/queryDefinition';

const MAX_PLAN_ADMIN_COUNT = 10;

export const planQueries = {
  tenantsByTrialEnd: defineQuery({
    collection: 'tenants',
    equalityFields: ['plan', 'isTrialReminderSent'],
    hasRange: true,
    orderBy: [{field: 'trialEndsAt', direction: 'asc'}],
  }),
  usersByRole: defineQuery({
    collection: 'users',
    equalityFields: ['active', 'role'],
    orderBy: [{field: 'name', direction: 'asc'}],
  }),
};

/** Matches the active users who have `permission`. */
export function buildPermittedUsersQuery(
  permission: Permission,
  pageSize?: number,
): RecordQuery<'users'> {
  const query = buildQuery(planQueries.usersByRole, {
    equals: {active: true},
    pageSize,
  });
  const roles = roleSchema.options.filter(role =>
    hasPermission(role, permission),
  );
  return {
    ...query,
    filters: [...query.filters, {field: 'role', operator: 'in', value: roles}],
  };
}

export function buildPlanAdminsQuery(): RecordQuery<'users'> {
  return buildPermittedUsersQuery('choosePlan', MAX_PLAN_ADMIN_COUNT);
}
