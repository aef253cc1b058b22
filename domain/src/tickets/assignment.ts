import {hasPermission} from '../access/permissions';
import {canSeeDepartment} from '../access/scope';
import type {User} from '../organisation/user';

/** Without `assignTickets`, a user may only take an unassigned ticket or release their own. */
export function canChangeAssignee(
  user: Pick<User, 'id' | 'role'>,
  fromAssigneeId: string | null,
  toAssigneeId: string | null,
): boolean {
  return (
    fromAssigneeId === toAssigneeId ||
    hasPermission(user.role, 'assignTickets') ||
    [fromAssigneeId, toAssigneeId].every(id => id === null || id === user.id)
  );
}

/** Whether `user` can work a ticket whose customer is in `departmentId`. */
export function isAssignable(user: User, departmentId: string): boolean {
  return (
    user.active &&
    hasPermission(user.role, 'workTickets') &&
    canSeeDepartment(user, departmentId)
  );
}
