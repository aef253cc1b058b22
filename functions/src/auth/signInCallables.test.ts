import {randomUUID} from 'node:crypto';
import {
  getFunctionsUrl,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '@servitakt/dev/environment/ports';
import {getRunningPorts} from '@servitakt/dev/environment/settings';
import {fetchMailsTo} from '@servitakt/dev/testing/capturedMail';
import {buildCommand} from '@servitakt/dev/testing/TestTenant';
import {buildTicketPayload} from '@servitakt/dev/testing/ticketFactories';
import type {CodeVerificationResult} from '@servitakt/domain';
import {deleteApp, initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  getAuth,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import {
  collection,
  connectFirestoreEmulator,
  getDocs,
  getFirestore,
  orderBy,
  query,
} from 'firebase/firestore/lite';
import {getFunctions, httpsCallableFromURL} from 'firebase/functions';

const PASSWORD = 'correct horse battery';
const UNAUTHENTICATED = {code: 'functions/unauthenticated'};

const ports = getRunningPorts();
const app = initializeApp({projectId: PROJECT_ID, apiKey: 'demo'});
const auth = getAuth(app);
const firestore = getFirestore(app);
connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {
  disableWarnings: true,
});
connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore);

let email: string;

beforeEach(async () => {
  email = `${randomUUID()}@systemhaus.example`;
  await createUserWithEmailAndPassword(auth, email, PASSWORD);
});
afterAll(() => deleteApp(app));

async function callFunction(name: string, input: unknown) {
  const url = `${getFunctionsUrl(LOOPBACK_HOST, ports)}/${name}`;
  const {data} = await httpsCallableFromURL(getFunctions(app), url)(input);
  return data;
}

async function getLastMail() {
  return (await fetchMailsTo(email)).at(-1)!;
}

/** Passes the second factor and returns the claims of the resulting session. */
async function completeSignIn() {
  await callFunction('requestSignInCode', {language: 'de'});
  const {text} = await getLastMail();
  const result = (await callFunction('verifySignInCode', {
    code: /\d{6}/.exec(text)?.[0],
    language: 'de',
    registration: {companyName: 'Nordlicht IT', state: 'HH', userName: 'Tina'},
  })) as CodeVerificationResult;
  if (!result.isSuccess) throw new Error(`failure=${result.failure.kind}`);
  const {user} = await signInWithCustomToken(auth, result.customToken);
  return (await user.getIdTokenResult()).claims;
}

function sendTicketCommand() {
  return callFunction('executeCommands', {
    commands: [buildCommand('createTicket', buildTicketPayload())],
  });
}

test('password and mailed code give a session that can send commands', async () => {
  const claims = await completeSignIn();

  expect(claims).toMatchObject({role: 'admin', sessionVersion: 1});
  expect(await sendTicketCommand()).toMatchObject({
    results: [{isAccepted: true}],
  });
});

test("the session reads the new tenant's default workflow", async () => {
  const {tenantId} = await completeSignIn();

  const path = `tenants/${String(tenantId)}/workflowStatuses`;
  const {docs} = await getDocs(
    query(collection(firestore, path), orderBy('order')),
  );

  expect(docs.map(status => status.get('name') as string)).toEqual([
    'Neu',
    'In Arbeit',
    'Wartet auf Kunde',
    'Geschlossen',
  ]);
});

test.each([
  ['de', 'Ihr Anmeldecode für Servitakt'],
  ['en', 'Your Servitakt sign-in code'],
])('the mail follows the language %s', async (language, subject) => {
  await callFunction('requestSignInCode', {language});

  expect(await getLastMail()).toMatchObject({subject});
});

test("a member's password-only session cannot send commands", async () => {
  await completeSignIn();
  await signOut(auth);
  await signInWithEmailAndPassword(auth, email, PASSWORD);

  await expect(sendTicketCommand()).rejects.toMatchObject(UNAUTHENTICATED);
});

test('a code needs a password sign-in', async () => {
  await signOut(auth);

  await expect(
    callFunction('requestSignInCode', {language: 'de'}),
  ).rejects.toMatchObject(UNAUTHENTICATED);
});

test('a malformed code is an invalid argument', async () => {
  await expect(
    callFunction('verifySignInCode', {
      code: '12345',
      language: 'de',
      registration: null,
    }),
  ).rejects.toMatchObject({code: 'functions/invalid-argument'});
});
