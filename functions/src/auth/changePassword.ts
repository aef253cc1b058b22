import {
  MINUTE_MS,
  type PasswordChange,
  type PasswordChangeResult,
} from '@servitakt/domain';
import {HttpsError} from 'firebase-functions/https';
import type {Dependencies} from '../dependencies';
import {revokeSessions} from '../organisation/userAccess';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import {findUser} from './account';
import {assertSessionCurrent, type VerifiedSession} from './session';
import {createSessionToken} from './signIn';

const MAX_PASSWORD_TOKEN_AGE_MS = 5 * MINUTE_MS;

/** The Admin SDK cannot check a password, so a fresh password sign-in proves the current one. */
async function assertPasswordProven(
  {auth, getNow}: Dependencies,
  userId: string,
  passwordIdToken: string,
): Promise<void> {
  const token = await auth.verifyIdToken(passwordIdToken).catch(() => null);
  if (
    token?.uid !== userId ||
    token.firebase.sign_in_provider !== 'password' ||
    getNow() - token.auth_time * 1000 > MAX_PASSWORD_TOKEN_AGE_MS
  ) {
    throw new HttpsError(
      'unauthenticated',
      `passwordIdToken must come from a password sign-in of userId=${userId} within ${MAX_PASSWORD_TOKEN_AGE_MS} ms`,
    );
  }
}

/** Ends every session of the user and returns the token of a new one for the calling device. */
export async function changePassword(
  dependencies: Dependencies,
  session: VerifiedSession,
  {passwordIdToken, newPassword}: PasswordChange,
): Promise<PasswordChangeResult> {
  const {userId, tenantId} = session;
  assertSessionCurrent(session, await findUser(dependencies.firestore, userId));
  await assertPasswordProven(dependencies, userId, passwordIdToken);
  await dependencies.auth.updateUser(userId, {password: newPassword});

  const user = await runAuditedTransaction(
    dependencies,
    {tenantId, cause: 'changePassword'},
    async records => {
      const current = await records.find('users', userId);
      assertSessionCurrent(session, current);
      records.actor = current;
      return revokeSessions(records, current);
    },
  );
  return {customToken: await createSessionToken(dependencies, user)};
}
