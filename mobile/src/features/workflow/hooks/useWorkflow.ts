import {
  buildQuery,
  workflowQueries,
  type WorkflowStatus,
} from '@servitakt/domain';
import {useRecords, type RecordList} from '@app/sync';

const STATUSES_QUERY = buildQuery(workflowQueries.statuses);

/** The tenant's statuses, in workflow order. */
export function useWorkflow(): RecordList<WorkflowStatus> {
  return useRecords(STATUSES_QUERY);
}
