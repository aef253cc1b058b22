import {initializeApp, type FirebaseApp} from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import {initializeFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {AuthGateway} from './authGateway';
import {createFunctionCaller, type CallFunction} from './callables';
import {RecordGateway} from './recordGateway';
import type {FirebaseSettings} from './settings';

const REGION = 'europe-west3';

export interface Backend {
  auth: AuthGateway;
  callFunction: CallFunction;
  openRecords: (tenantId: string) => RecordGateway;
}

function createAuth(
  app: FirebaseApp,
  persistence: Persistence,
  authUrl: string | undefined,
): Auth {
  const auth = initializeAuth(app, {persistence});
  if (authUrl) connectAuthEmulator(auth, authUrl, {disableWarnings: true});
  return auth;
}

export function createBackend(
  settings: FirebaseSettings,
  persistence: Persistence,
): Backend {
  const {apiKey, projectId, appId, authUrl, firestoreHost, functionsUrl} =
    settings;
  const app = initializeApp({apiKey, projectId, appId});
  const auth = createAuth(app, persistence, authUrl);
  const passwordCheckAuth = createAuth(
    initializeApp(app.options, 'passwordCheck'),
    inMemoryPersistence,
    authUrl,
  );
  const database = initializeFirestore(
    app,
    firestoreHost ? {host: firestoreHost, ssl: false} : {},
  );

  return {
    auth: new AuthGateway(auth, passwordCheckAuth),
    callFunction: createFunctionCaller(getFunctions(app, REGION), functionsUrl),
    openRecords: tenantId => new RecordGateway(database, tenantId),
  };
}
