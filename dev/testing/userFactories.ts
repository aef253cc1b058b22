import {randomUUID} from 'node:crypto';
import {
  NO_DEPARTMENT,
  type Department,
  type Invitation,
  type PayloadOf,
  type Role,
  type User,
} from '@servitakt/domain';
import {generateEmail} from './accounts';
import type {TestTenant} from './TestTenant';

export async function createDepartment(
  tenant: TestTenant,
  name: string,
  parentId: string | null = null,
): Promise<Department> {
  const id = randomUUID();
  await tenant.runCommand('createDepartment', {id, name, parentId});
  return tenant.getRecord('departments', id);
}

export function buildInvitationPayload(
  fields: Partial<PayloadOf<'inviteUser'>> = {},
): PayloadOf<'inviteUser'> {
  return {
    id: randomUUID(),
    name: 'Lena Hoffmann',
    email: generateEmail(),
    role: 'technician',
    departmentId: null,
    ...fields,
  };
}

export async function inviteUser(
  tenant: TestTenant,
  fields: Partial<PayloadOf<'inviteUser'>> = {},
): Promise<Invitation> {
  const payload = buildInvitationPayload(fields);
  await tenant.runCommand('inviteUser', payload);
  return tenant.getRecord('invitations', payload.id);
}

/** Adds a user who sees only a new department and records without one. */
export async function addDepartmentUser(
  tenant: TestTenant,
  role: Role,
): Promise<User> {
  const {id} = await createDepartment(tenant, 'Sales');
  return tenant.addUser(role, {
    departmentId: id,
    visibleDepartmentIds: [id, NO_DEPARTMENT],
  });
}

export function updateUser(
  tenant: TestTenant,
  userId: string,
  fields: Partial<User>,
): Promise<User> {
  return tenant.changeRecords(async records =>
    records.update('users', await records.get('users', userId), fields),
  );
}
