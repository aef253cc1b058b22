import type {CollectionName, RecordOf, RecordQuery} from '@servitakt/domain';
import type {RecordTransaction} from '../records/RecordTransaction';

/** Processes at most `limit` records after `cursor`, and returns their ids in order. */
export type JobStep = (
  records: RecordTransaction,
  position: {subjectId: string; cursor: string | null; limit: number},
) => Promise<string[]>;

/**
 * A step that visits each match of a query with equality filters only.
 * `processRecord` must read the subject's current values, so that overlapping
 * jobs for one subject end in the same state.
 */
export function defineJobStep<Name extends CollectionName>(
  buildSubjectQuery: (subjectId: string) => RecordQuery<Name>,
  processRecord: (
    records: RecordTransaction,
    record: RecordOf<Name>,
    subjectId: string,
  ) => unknown,
): JobStep {
  return async (records, {subjectId, cursor, limit}) => {
    const rows = await records.listById(
      {...buildSubjectQuery(subjectId), pageSize: limit},
      cursor,
    );
    for (const row of rows) await processRecord(records, row, subjectId);
    return rows.map(({id}) => id);
  };
}
