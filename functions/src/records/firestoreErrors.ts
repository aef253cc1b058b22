import {GrpcStatus} from 'firebase-admin/firestore';

const TRANSIENT_STATUSES = [
  GrpcStatus.ABORTED,
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAUTHENTICATED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.UNKNOWN,
];

export function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === status
  );
}

/**
 * When one of several parallel reads aborts a transaction, the others fail with
 * INVALID_ARGUMENT. Only the message tells this from a malformed request.
 */
export function isClosedTransactionError(error: unknown): boolean {
  return (
    hasGrpcStatus(error, GrpcStatus.INVALID_ARGUMENT) &&
    String(error).includes('Transaction is invalid or closed')
  );
}

/** Whether the same operation can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    isClosedTransactionError(error) ||
    TRANSIENT_STATUSES.some(status => hasGrpcStatus(error, status))
  );
}
