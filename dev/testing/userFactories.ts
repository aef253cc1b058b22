import {randomUUID} from 'node:crypto';
import {
  NO_DEPARTMENT,
  type Department,
  type Role,
  type User,
} from '@servitakt/domain';
import type {TestTenant} from './TestTenant';

export function createDepartment(
  tenant: TestTenant,
  name: string,
): Promise<Department> {
  return tenant.changeRecords(records =>
    records.create('departments', {id: randomUUID(), name, parentId: null}),
  );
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
