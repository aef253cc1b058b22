import type {LongJob} from '@servitakt/domain';
import type {Dependencies} from '../dependencies';
import type {RecordTransaction} from '../records/RecordTransaction';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import {stepsByJobType, type LongJobType} from './longJobTypes';

export const RECORDS_PER_TRANSACTION = 200;

type Progress = Pick<LongJob, 'stepIndex' | 'cursor' | 'processedCount'>;

/** Processes up to `RECORDS_PER_TRANSACTION` records. Returns null if the job is complete. */
async function processRecords(
  records: RecordTransaction,
  type: LongJobType,
  subjectId: string,
  progress: Progress,
): Promise<Progress | null> {
  let remainingCount = RECORDS_PER_TRANSACTION;
  for (const [stepIndex, runStep] of stepsByJobType[type].entries()) {
    if (stepIndex < progress.stepIndex) continue;
    const cursor = stepIndex === progress.stepIndex ? progress.cursor : null;
    const ids = await records.deriveChanges(() =>
      runStep(records, {subjectId, cursor, limit: remainingCount}),
    );
    remainingCount -= ids.length;
    if (remainingCount === 0) {
      return {
        stepIndex,
        cursor: ids.at(-1) ?? null,
        processedCount: progress.processedCount + RECORDS_PER_TRANSACTION,
      };
    }
  }
  return null;
}

/**
 * Starts a job inside the caller's transaction. A small one completes there,
 * atomically with its cause; a larger one continues in the background.
 */
export async function startLongJob(
  records: RecordTransaction,
  type: LongJobType,
  subjectId: string,
): Promise<void> {
  const progress = await processRecords(records, type, subjectId, {
    stepIndex: 0,
    cursor: null,
    processedCount: 0,
  });
  if (progress)
    records.create('longJobs', {
      id: records.generateId(),
      type,
      subjectId,
      actor: records.actor,
      ...progress,
    });
}

/** Runs the job's next transaction. Its write to the job document triggers the one after. */
export function advanceLongJob(
  dependencies: Dependencies,
  {tenantId, id, type}: Pick<LongJob, 'tenantId' | 'id' | 'type'>,
): Promise<void> {
  return runAuditedTransaction(
    dependencies,
    {tenantId, cause: type},
    async records => {
      const job = await records.find('longJobs', id);
      if (!job) return;
      records.actor = job.actor;
      const progress = await processRecords(
        records,
        type as LongJobType,
        job.subjectId,
        job,
      );
      if (progress) records.update('longJobs', job, progress);
      else records.delete('longJobs', job);
    },
  );
}
