import {isAdminRole, type User} from '@servitakt/domain';
import type {Dependencies} from '../dependencies';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import {revokeSessions} from './userAccess';

/** Promotes an active admin. No command calls this: only the operator's script does. */
export function grantResellerRole(
  dependencies: Pick<Dependencies, 'firestore' | 'getNow'>,
  {tenantId, id}: Pick<User, 'tenantId' | 'id'>,
): Promise<User> {
  return runAuditedTransaction(
    dependencies,
    {tenantId, cause: 'grantResellerRole'},
    async records => {
      const user = await records.get('users', id);
      if (!user.active || !isAdminRole(user.role)) {
        throw new Error(
          `email=${user.email} must be an active admin, but has role=${user.role} and active=${user.active}`,
        );
      }
      revokeSessions(records, user);
      return records.update('users', user, {role: 'reseller'});
    },
  );
}
