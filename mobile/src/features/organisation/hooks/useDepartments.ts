import {
  buildQuery,
  listDescendants,
  organisationQueries,
  type Department,
} from '@servitakt/domain';
import {useEffect} from 'react';
import {useRecords, type RecordList} from '@app/sync';

const DEPARTMENTS_QUERY = buildQuery(organisationQueries.departments);

type DepartmentNode = Department & {depth: number};

interface DepartmentList extends RecordList<DepartmentNode> {
  /** Returns null for `NO_DEPARTMENT`, null and an unknown id. */
  getDepartmentName: (id: string | null) => string | null;
}

/** The whole department tree, depth-first. */
export function useDepartments(): DepartmentList {
  const list = useRecords(DEPARTMENTS_QUERY);
  useEffect(() => {
    if (list.hasMore && list.isLive) list.loadMore();
  }, [list]);

  return {
    ...list,
    rows: listDescendants(list.rows, null),
    getDepartmentName: departmentId =>
      list.rows.find(({id}) => id === departmentId)?.name ?? null,
  };
}
