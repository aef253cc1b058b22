import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_VALIDITY_MINUTES,
  decodeValue,
  encodeFields,
  MINUTE_MS,
  type CodeFailure,
} from '@servitakt/domain';
import {
  FieldValue,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import type {Dependencies} from '../dependencies';

const MAX_FAILED_ATTEMPTS = 5;
const MAX_SENT_CODES = 5;
const LIMIT_WINDOW_MS = 30 * MINUTE_MS;
const RESEND_INTERVAL_MS = MINUTE_MS;

/** A code is valid only for exactly these values. */
export interface CodeSubject {
  userId: string;
  email: string;
  purpose: 'signIn';
}

/** `codeChallenges/{userId}`: the account's current code and its rate limits. */
interface Challenge {
  code: {hash: string; email: string; purpose: string; sentAt: number} | null;
  failedAttemptCount: number;
  sentCodeCount: number;
  windowEndsAt: number;
}

function getChallengeReference(
  {firestore}: Dependencies,
  userId: string,
): DocumentReference {
  return firestore.collection('codeChallenges').doc(userId);
}

/** Resets the counts, but not the code, once the limit window has ended. */
async function readChallenge(
  transaction: Transaction,
  reference: DocumentReference,
  now: number,
): Promise<Challenge> {
  const stored = decodeValue((await transaction.get(reference)).data()) as
    Challenge | undefined;
  if (stored && now < stored.windowEndsAt) return stored;
  return {
    code: stored?.code ?? null,
    failedAttemptCount: 0,
    sentCodeCount: 0,
    windowEndsAt: now + LIMIT_WINDOW_MS,
  };
}

function hashCode(
  {secrets}: Dependencies,
  {userId, email, purpose}: CodeSubject,
  code: string,
): string {
  return createHmac('sha256', secrets.codeHashKey)
    .update(JSON.stringify([userId, email, purpose, code]))
    .digest('hex');
}

function getSecondsUntil(instant: number, now: number): number {
  return Math.ceil((instant - now) / 1000);
}

function buildLockFailure({windowEndsAt}: Challenge, now: number): CodeFailure {
  return {
    kind: 'codeLocked',
    retryAfterSeconds: getSecondsUntil(windowEndsAt, now),
  };
}

type IssueResult =
  | {failure: CodeFailure}
  /** `code` is null if the previous one is too recent to be replaced. */
  | {failure: null; code: string | null; resendAfterSeconds: number};

export function issueCode(
  dependencies: Dependencies,
  subject: CodeSubject,
): Promise<IssueResult> {
  const reference = getChallengeReference(dependencies, subject.userId);
  const {email, purpose} = subject;
  return dependencies.firestore.runTransaction(
    async (transaction): Promise<IssueResult> => {
      const now = dependencies.getNow();
      const challenge = await readChallenge(transaction, reference, now);
      if (challenge.failedAttemptCount >= MAX_FAILED_ATTEMPTS) {
        return {failure: buildLockFailure(challenge, now)};
      }
      const previous = challenge.code;
      if (
        previous?.email === email &&
        previous.purpose === purpose &&
        now < previous.sentAt + RESEND_INTERVAL_MS
      ) {
        return {
          failure: null,
          code: null,
          resendAfterSeconds: getSecondsUntil(
            previous.sentAt + RESEND_INTERVAL_MS,
            now,
          ),
        };
      }
      if (challenge.sentCodeCount >= MAX_SENT_CODES) {
        return {failure: buildLockFailure(challenge, now)};
      }
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
        CODE_LENGTH,
        '0',
      );
      transaction.set(
        reference,
        encodeFields({
          ...challenge,
          code: {
            hash: hashCode(dependencies, subject, code),
            email,
            purpose,
            sentAt: now,
          },
          sentCodeCount: challenge.sentCodeCount + 1,
        } satisfies Challenge),
      );
      return {
        failure: null,
        code,
        resendAfterSeconds: RESEND_INTERVAL_MS / 1000,
      };
    },
  );
}

/** Invalidates a code whose mail failed, so that it neither delays the next request nor counts as sent. */
export async function discardCode(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  await getChallengeReference(dependencies, userId).update({
    code: null,
    sentCodeCount: FieldValue.increment(-1),
  });
}

/** Returns null for a correct `code`, which stays valid. Otherwise counts the attempt and returns the failure. */
export async function checkCode(
  dependencies: Dependencies,
  transaction: Transaction,
  subject: CodeSubject,
  code: string,
): Promise<CodeFailure | null> {
  const reference = getChallengeReference(dependencies, subject.userId);
  const now = dependencies.getNow();
  const challenge = await readChallenge(transaction, reference, now);
  if (challenge.failedAttemptCount >= MAX_FAILED_ATTEMPTS)
    return buildLockFailure(challenge, now);
  if (
    !challenge.code ||
    now >= challenge.code.sentAt + CODE_VALIDITY_MINUTES * MINUTE_MS
  ) {
    return {kind: 'codeExpired'};
  }
  if (
    timingSafeEqual(
      Buffer.from(challenge.code.hash),
      Buffer.from(hashCode(dependencies, subject, code)),
    )
  ) {
    return null;
  }
  const failedAttemptCount = challenge.failedAttemptCount + 1;
  transaction.set(
    reference,
    encodeFields({...challenge, failedAttemptCount} satisfies Challenge),
  );
  return failedAttemptCount < MAX_FAILED_ATTEMPTS
    ? {
        kind: 'codeIncorrect',
        remainingAttempts: MAX_FAILED_ATTEMPTS - failedAttemptCount,
      }
    : buildLockFailure(challenge, now);
}

/** Like `checkCode`, but a correct `code` is invalid afterwards. */
export async function consumeCode(
  dependencies: Dependencies,
  transaction: Transaction,
  subject: CodeSubject,
  code: string,
): Promise<CodeFailure | null> {
  const failure = await checkCode(dependencies, transaction, subject, code);
  if (!failure)
    transaction.delete(getChallengeReference(dependencies, subject.userId));
  return failure;
}
