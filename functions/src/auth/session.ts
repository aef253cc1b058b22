import {MINUTE_MS, sessionClaimsSchema, type User} from '@servitakt/domain';
import {HttpsError, type CallableRequest} from 'firebase-functions/https';

/** A password sign-in can be completed with a code for this long. */
const MAX_PASSWORD_SESSION_AGE_MS = 60 * MINUTE_MS;

/** The first factor has been passed. It may only request and verify a code. */
export interface PasswordSession {
  userId: string;
  authEmail: string;
}

/** Both factors have been passed. The role is read from the user document, not from the token. */
export interface VerifiedSession {
  userId: string;
  tenantId: string;
  sessionVersion: number;
}

type AuthenticatedRequest = Pick<CallableRequest<unknown>, 'auth'>;

export function getPasswordSession(
  {auth}: AuthenticatedRequest,
  now: number,
): PasswordSession {
  if (
    auth?.token.firebase.sign_in_provider !== 'password' ||
    !auth.token.email
  ) {
    throw new HttpsError(
      'unauthenticated',
      'The ID token must come from a password sign-in',
    );
  }
  if (now - auth.token.auth_time * 1000 > MAX_PASSWORD_SESSION_AGE_MS) {
    throw new HttpsError(
      'unauthenticated',
      `auth_time is older than ${MAX_PASSWORD_SESSION_AGE_MS} ms`,
    );
  }
  return {userId: auth.uid, authEmail: auth.token.email.toLowerCase()};
}

export function getVerifiedSession({
  auth,
}: AuthenticatedRequest): VerifiedSession {
  const claims = sessionClaimsSchema.safeParse(auth?.token);
  if (!auth || !claims.success) {
    throw new HttpsError(
      'unauthenticated',
      'The ID token lacks the second-factor claims',
    );
  }
  const {tenantId, sessionVersion} = claims.data;
  return {userId: auth.uid, tenantId, sessionVersion};
}

export function assertSessionCurrent(
  session: VerifiedSession,
  user: User | null,
): asserts user is User {
  if (!user?.active || user.sessionVersion !== session.sessionVersion) {
    throw new HttpsError(
      'unauthenticated',
      `sessionVersion=${session.sessionVersion} of userId=${session.userId} is revoked`,
    );
  }
}
