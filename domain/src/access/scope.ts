export interface DepartmentScope {
  /** Null means every department. Otherwise it includes `NO_DEPARTMENT`. */
  visibleDepartmentIds: string[] | null;
}

export function canSeeDepartment(
  {visibleDepartmentIds}: DepartmentScope,
  departmentId: string,
): boolean {
  return visibleDepartmentIds?.includes(departmentId) ?? true;
}
