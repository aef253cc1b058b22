import {isAdminRole} from '../access/permissions';
import {assertRule} from '../commands/failure';
import {NO_DEPARTMENT} from '../records/fields';
import type {Department} from './department';
import type {User} from './user';

/** With the department itself and `NO_DEPARTMENT`, this fills Firestore's `in` limit of 30 values. */
export const MAX_DESCENDANT_COUNT = 28;

type TreeMember = Pick<Department, 'id' | 'parentId'>;

/** Returns the departments below `parentId` depth-first. Siblings keep their order in `departments`. */
export function listDescendants<Member extends TreeMember>(
  departments: readonly Member[],
  parentId: string | null,
  depth = 0,
): (Member & {depth: number})[] {
  return departments
    .filter(department => department.parentId === parentId)
    .flatMap(child => [
      {...child, depth},
      ...listDescendants(departments, child.id, depth + 1),
    ]);
}

/** Throws `FailureError` if `departments` contain a cycle or an oversized subtree. */
export function assertValidTree(departments: readonly TreeMember[]): void {
  // The members of a cycle are unreachable from the top level.
  assertRule(
    'departmentCycle',
    listDescendants(departments, null).length === departments.length,
  );
  assertRule(
    'departmentTooLarge',
    departments.every(
      ({id}) => listDescendants(departments, id).length <= MAX_DESCENDANT_COUNT,
    ),
  );
}

/** The result is sorted, so that an unchanged scope compares as equal. */
export function getVisibleDepartmentIds(
  {role, departmentId}: Pick<User, 'role' | 'departmentId'>,
  departments: readonly TreeMember[],
): string[] | null {
  if (departmentId === null || isAdminRole(role)) return null;
  const descendants = listDescendants(departments, departmentId);
  return [departmentId, ...descendants.map(({id}) => id), NO_DEPARTMENT].sort();
}
