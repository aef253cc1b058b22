import {randomUUID} from 'node:crypto';
import {
  DEFAULT_WORKING_HOURS,
  NO_DEPARTMENT,
  roleSchema,
  sessionClaimsSchema,
  type Role,
  type User,
} from '@servitakt/domain';

/** The department of every department-scoped document in the matrix. */
export const DEPARTMENT_ID = 'support';
/** The customer of the portal user and of every customer-related document in the matrix. */
export const CUSTOMER_ID = 'customer';

export interface Actor {
  user: User;
  /** The ID token's claims. Null if signed out. */
  claims: Record<string, unknown> | null;
  /** Whether the rules must accept the session as a member of `tenantId`. */
  isMember: boolean;
  /** The tenant whose documents the actor accesses. No two actors share one. */
  tenantId: string;
  /** The owner of the personal documents that the actor accesses. */
  ownerId: string;
}

export function buildMember(role: Role, fields: Partial<User> = {}): Actor {
  const user: User = {
    id: randomUUID(),
    tenantId: randomUUID(),
    createdAt: 0,
    updatedAt: 0,
    name: `Test ${role}`,
    email: `${role}@systemhaus.example`,
    role,
    departmentId: null,
    visibleDepartmentIds: null,
    customerId: role === 'portal' ? CUSTOMER_ID : null,
    skills: [],
    weeklyCapacityH: 40,
    workingHours: DEFAULT_WORKING_HOURS,
    state: null,
    active: true,
    successorId: null,
    sessionVersion: 1,
    ...fields,
  };
  return {
    user,
    claims: sessionClaimsSchema.parse(user),
    isMember: true,
    tenantId: user.tenantId,
    ownerId: user.id,
  };
}

function buildDepartmentMember(departmentId: string): Actor {
  return buildMember('manager', {
    departmentId,
    visibleDepartmentIds: [departmentId, NO_DEPARTMENT],
  });
}

/** An admin and document owner in every respect but the one that `getOverrides` changes. */
function buildOutsider(getOverrides: (admin: Actor) => Partial<Actor>): Actor {
  const admin = buildMember('admin');
  return {...admin, isMember: false, ...getOverrides(admin)};
}

export const actorsByName: Record<string, Actor> = {
  'signed out': buildOutsider(() => ({claims: null})),
  'password only': buildOutsider(({user}) => ({
    claims: {email: user.email, firebase: {sign_in_provider: 'password'}},
  })),
  'other tenant': buildOutsider(() => ({tenantId: randomUUID()})),
  deactivated: buildOutsider(({user}) => ({user: {...user, active: false}})),
  'stale sessionVersion': buildOutsider(({user}) => ({
    user: {...user, sessionVersion: user.sessionVersion + 1},
  })),
  'same department': buildDepartmentMember(DEPARTMENT_ID),
  'other department': buildDepartmentMember('sales'),
  'non-owner': {...buildMember('admin'), ownerId: randomUUID()},
  'portal of another customer': buildMember('portal', {
    customerId: 'otherCustomer',
  }),
  'portal without a customer': buildMember('portal', {customerId: null}),
  'revoked portal': {
    ...buildMember('portal', {active: false}),
    isMember: false,
  },
  ...Object.fromEntries(
    roleSchema.options.map(role => [role, buildMember(role)]),
  ),
};
