import {setTimeout as sleep} from 'node:timers/promises';
import {GrpcStatus, type Transaction} from 'firebase-admin/firestore';
import type {Dependencies} from '../dependencies';
import {hasGrpcStatus, isClosedTransactionError} from './firestoreErrors';
import {NumberAllocator} from './NumberAllocator';
import {RecordTransaction} from './RecordTransaction';

const MAX_ATTEMPT_COUNT = 30;
const BASE_BACKOFF_MS = 20;
const MAX_BACKOFF_MS = 1500;

interface TransactionScope {
  tenantId: string;
  /** The command type or job name, for the audit entries. */
  cause: string;
}

/**
 * Runs `applyChanges` in one Firestore transaction and audits what it wrote.
 * It may run several times, so it must have no other side effect. Its
 * `transaction` argument is for documents outside the tenant.
 */
export async function runAuditedTransaction<Result>(
  {firestore, getNow}: Pick<Dependencies, 'firestore' | 'getNow'>,
  {tenantId, cause}: TransactionScope,
  applyChanges: (
    records: RecordTransaction,
    transaction: Transaction,
  ) => Result | Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    let numbers: NumberAllocator | undefined;
    try {
      return await firestore.runTransaction(async transaction => {
        numbers = new NumberAllocator(firestore, tenantId);
        const records = new RecordTransaction({
          firestore,
          transaction,
          numbers,
          tenantId,
          now: getNow(),
        });
        const result = await applyChanges(records, transaction);
        records.flush(cause);
        await numbers.writeCounters(transaction);
        return result;
      });
    } catch (error) {
      // The SDK does not retry FAILED_PRECONDITION, which signals a stale counter.
      const isCounterStale =
        numbers?.hasAllocations &&
        hasGrpcStatus(error, GrpcStatus.FAILED_PRECONDITION);
      const isRetryable =
        isCounterStale === true || isClosedTransactionError(error);
      if (!isRetryable || attempt === MAX_ATTEMPT_COUNT) throw error;
      await sleep(
        Math.random() *
          Math.min(MAX_BACKOFF_MS, BASE_BACKOFF_MS * 2 ** attempt),
      );
    }
  }
}
