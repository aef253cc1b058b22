import {
  buildQuery,
  organisationQueries,
  type Department,
  type User,
} from '@servitakt/domain';
import type {RecordTransaction} from '../records/RecordTransaction';

/** Returns the active and the deactivated staff, without portal users. */
export function listStaff(records: RecordTransaction): Promise<User[]> {
  return records.listAll(
    buildQuery(organisationQueries.users, {equals: {customerId: null}}),
  );
}

export function listDepartments(
  records: RecordTransaction,
): Promise<Department[]> {
  return records.listAll(buildQuery(organisationQueries.departments));
}
