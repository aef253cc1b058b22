import type {Department} from './department';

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
