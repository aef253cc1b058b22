import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {ROOT_DIRECTORY} from '@servitakt/dev/environment/settings';
import {getRecordPath} from '@servitakt/domain';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {setLogLevel} from 'firebase/firestore';
import type {Actor} from './actors';

export type Client = ReturnType<RulesTestContext['firestore']>;

export const RULES_SOURCE = readFileSync(
  join(ROOT_DIRECTORY, 'firestore.rules'),
  'utf8',
);

/** Loads the rules into the project `demo-rules-<suiteName>`, which no other test file uses. */
export function setUpRules(suiteName: string) {
  const projectId = `demo-rules-${suiteName}`;
  /** Bypasses the rules, as Cloud Functions do. */
  const server = getFirestore(initializeApp({projectId}, projectId));
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {rules: RULES_SOURCE},
    });
    await environment.clearFirestore();
  });
  afterAll(() => environment.cleanup());

  /** Stores the actor's user document and returns a client with the actor's token. */
  async function connectActor({user, claims}: Actor): Promise<Client> {
    await server.doc(getRecordPath(user.tenantId, 'users', user.id)).set(user);
    const context = claims
      ? environment.authenticatedContext(user.id, claims)
      : environment.unauthenticatedContext();
    return context.firestore();
  }

  return {server, connectActor};
}
