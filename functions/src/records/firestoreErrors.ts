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

/** Whether the same operation can succeed later. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_STATUSES.some(status => hasGrpcStatus(error, status));
}
