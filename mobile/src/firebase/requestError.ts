import {FirebaseError} from 'firebase/app';

const REQUEST_TIMEOUT_MS = 15_000;

export type RequestErrorKind =
  | 'timeout'
  | 'unreachable'
  | 'wrongCredentials'
  | 'emailInUse'
  | 'weakPassword'
  | 'tooManyRequests'
  | 'accountDeactivated'
  | 'unauthenticated'
  | 'permissionDenied'
  | 'unknown';

const KIND_BY_FIREBASE_CODE: Record<string, RequestErrorKind> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'timeout',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'accountDeactivated',
  // The Functions SDK reports a failed fetch as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'permission-denied': 'permissionDenied',
  unavailable: 'unreachable',
};

class TimeoutError extends Error {}

export function getErrorKind(error: unknown): RequestErrorKind {
  if (error instanceof TimeoutError) return 'timeout';
  return (
    (error instanceof FirebaseError
      ? KIND_BY_FIREBASE_CODE[error.code]
      : undefined) ?? 'unknown'
  );
}

/** Rejects after `timeoutMs`, which does not cancel `request`. */
export function limitDuration<Result>(
  request: Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`No response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
