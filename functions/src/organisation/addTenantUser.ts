import {
  DEFAULT_WEEKLY_CAPACITY_HOURS,
  DEFAULT_WORKING_HOURS,
  type Draft,
  type User,
} from '@servitakt/domain';
import type {RecordTransaction} from '../records/RecordTransaction';

export type NewUser = Pick<User, 'id' | 'name' | 'email' | 'role'> &
  Partial<Draft<User>>;

/** Makes the Auth user `fields.id` a member of the tenant. The commit fails if they already have one. */
export function addTenantUser(
  records: RecordTransaction,
  fields: NewUser,
): User {
  records.create('accounts', {id: fields.id, email: fields.email});
  return records.create('users', {
    departmentId: null,
    visibleDepartmentIds: null,
    customerId: null,
    skills: [],
    weeklyCapacityH: DEFAULT_WEEKLY_CAPACITY_HOURS,
    workingHours: DEFAULT_WORKING_HOURS,
    state: null,
    active: true,
    successorId: null,
    sessionVersion: 1,
    ...fields,
  });
}
