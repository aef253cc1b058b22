import {
  canSeeDepartment,
  getVisibleDepartmentIds,
  type Department,
  type User,
} from '@servitakt/domain';
import {startLongJob} from '../jobs/longJobs';
import type {RecordTransaction} from '../records/RecordTransaction';

/** Ends every open session of `user` when the transaction commits. */
export function revokeSessions(records: RecordTransaction, user: User): User {
  return records.update('users', user, {
    sessionVersion: user.sessionVersion + 1,
  });
}

/** Derives `visibleDepartmentIds` from the tree, and releases the open tickets that `user` no longer sees. */
export async function refreshUserScope(
  records: RecordTransaction,
  user: User,
  departments: readonly Department[],
): Promise<void> {
  const updated = records.update('users', user, {
    visibleDepartmentIds: getVisibleDepartmentIds(user, departments),
  });
  const hasLostDepartment = departments.some(
    ({id}) => canSeeDepartment(user, id) && !canSeeDepartment(updated, id),
  );
  if (hasLostDepartment)
    await startLongJob(records, 'reassignTickets', user.id);
}
