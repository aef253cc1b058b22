import {
  isInvitationExpired,
  maskEmail,
  sessionClaimsSchema,
  type CodeFailure,
  type CodeRequest,
  type CodeRequestResult,
  type CodeVerification,
  type CodeVerificationResult,
  type User,
} from '@servitakt/domain';
import * as logger from 'firebase-functions/logger';
import type {Dependencies} from '../dependencies';
import {createTrialTenant} from '../tenants/createTrialTenant';
import {findUser} from './account';
import {
  checkCode,
  consumeCode,
  discardCode,
  issueCode,
  type CodeSubject,
} from './codeChallenge';
import {buildCodeMail} from './codeMail';
import {buildInvitationOffer, listInvitations} from './invitationOffers';
import type {PasswordSession} from './session';

const DEACTIVATED = {
  isSuccess: false,
  failure: {kind: 'accountDeactivated'},
} as const;

/** A password-only session can change its Auth email, so the user document's address takes precedence. */
function getCodeSubject(
  {userId, authEmail}: PasswordSession,
  user: User | null,
): CodeSubject {
  return {userId, email: user?.email ?? authEmail, purpose: 'signIn'};
}

export function createSessionToken(
  {auth}: Pick<Dependencies, 'auth'>,
  user: User,
): Promise<string> {
  return auth.createCustomToken(user.id, sessionClaimsSchema.parse(user));
}

export async function requestSignInCode(
  dependencies: Dependencies,
  session: PasswordSession,
  {language}: CodeRequest,
): Promise<CodeRequestResult> {
  const user = await findUser(dependencies.firestore, session.userId);
  if (user && !user.active) return DEACTIVATED;

  const subject = getCodeSubject(session, user);
  const issued = await issueCode(dependencies, subject);
  if (issued.failure) return {isSuccess: false, failure: issued.failure};

  if (issued.code) {
    try {
      await dependencies.sendMail(
        buildCodeMail(subject.email, issued.code, language),
      );
    } catch (error) {
      logger.error(
        `The sign-in code for userId=${session.userId} was not delivered`,
        error,
      );
      await discardCode(dependencies, session.userId);
      return {isSuccess: false, failure: {kind: 'codeNotDelivered'}};
    }
  }
  return {
    isSuccess: true,
    maskedEmail: maskEmail(subject.email),
    resendAfterSeconds: issued.resendAfterSeconds,
  };
}

/** Returns why an account without a tenant gets no trial tenant, or null if it gets one. */
async function findInvitationFailure(
  {firestore, getNow}: Dependencies,
  email: string,
  {registration, isInvited}: CodeVerification,
): Promise<CodeFailure | null> {
  const invitations = await listInvitations(firestore, email);
  const offers = await Promise.all(
    invitations
      .filter(invitation => !isInvitationExpired(invitation, getNow()))
      .map(invitation => buildInvitationOffer(firestore, invitation)),
  );
  if (offers.length > 0) return {kind: 'invitationUnanswered', offers};
  if (registration) return null;
  if (invitations.length > 0) return {kind: 'invitationExpired'};
  return isInvited ? {kind: 'invitationNotFound'} : null;
}

export async function verifySignInCode(
  dependencies: Dependencies,
  session: PasswordSession,
  verification: CodeVerification,
): Promise<CodeVerificationResult> {
  const {code, language, registration} = verification;
  const {firestore} = dependencies;
  const existingUser = await findUser(firestore, session.userId);
  if (existingUser && !existingUser.active) return DEACTIVATED;

  const subject = getCodeSubject(session, existingUser);
  const invitationFailure = existingUser
    ? null
    : await findInvitationFailure(dependencies, subject.email, verification);
  const verifyCode = invitationFailure ? checkCode : consumeCode;
  const codeFailure = await firestore.runTransaction(transaction =>
    verifyCode(dependencies, transaction, subject, code),
  );
  // Only a correct code reveals whether the address has invitations.
  const failure = codeFailure ?? invitationFailure;
  if (failure) return {isSuccess: false, failure};

  const user =
    existingUser ??
    (await createTrialTenant(dependencies, {
      userId: session.userId,
      email: subject.email,
      language,
      registration,
    }));
  return {
    isSuccess: true,
    customToken: await createSessionToken(dependencies, user),
  };
}
