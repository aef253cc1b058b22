import {once} from 'node:events';
import {join} from 'node:path';
import express from 'express';
import {runProcess, startService} from './childProcess';
import type {ServiceAddresses} from './emulators';
import {getFirebaseSettings, LOOPBACK_HOST} from './ports';
import {SetupError} from './runScript';
import {ROOT_DIRECTORY} from './settings';

const EXPO_CLI = require.resolve('expo/bin/cli');

const EXPO_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  // Makes `--localhost` bind 127.0.0.1 rather than ::1.
  NODE_OPTIONS: '--dns-result-order=ipv4first',
};

interface MetroSetup {
  name: 'metro' | 'preview';
  commandArguments: string[];
  variables?: Record<string, string>;
}

function startExpo(
  {ports, runtimeDirectory}: ServiceAddresses,
  {name, commandArguments, variables}: MetroSetup,
): Promise<void> {
  return startService({
    name: `Expo (${name})`,
    command: process.execPath,
    commandArguments: [
      EXPO_CLI,
      'start',
      ...commandArguments,
      '--port',
      String(ports[name]),
    ],
    cwd: ROOT_DIRECTORY,
    env: {...process.env, ...EXPO_VARIABLES, ...variables},
    logPath: join(runtimeDirectory, `${name}.log`),
    isReady: async () =>
      (await fetch(`http://${LOOPBACK_HOST}:${ports[name]}/status`)).ok,
  });
}

/** Serves the phone bundle. `phoneHost` is this machine's address as the phone sees it. */
export function startPhoneBundler(
  addresses: ServiceAddresses,
  phoneHost: string,
): Promise<void> {
  const settings = getFirebaseSettings(phoneHost, addresses.ports);
  return startExpo(addresses, {
    name: 'metro',
    commandArguments: [
      'mobile',
      phoneHost === LOOPBACK_HOST ? '--localhost' : '--lan',
    ],
    variables: {
      REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost,
      FIREBASE_API_KEY: settings.apiKey,
      FIREBASE_PROJECT_ID: settings.projectId,
      FIREBASE_AUTH_URL: settings.authUrl,
      FIREBASE_FIRESTORE_HOST: settings.firestoreHost,
      FIREBASE_FUNCTIONS_URL: settings.functionsUrl,
    },
  });
}

export function startPreviewBundler(
  addresses: ServiceAddresses,
): Promise<void> {
  return startExpo(addresses, {
    name: 'preview',
    commandArguments: ['dev/preview', '--web', '--localhost'],
  });
}

/** Serves an optimised build of the preview, for end-to-end tests and benchmarks. */
export async function startExportedPreview({
  ports,
  runtimeDirectory,
}: ServiceAddresses): Promise<void> {
  const outputDirectory = join(runtimeDirectory, 'preview');
  const exitCode = await runProcess(
    process.execPath,
    [
      EXPO_CLI,
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
      'dev/preview',
    ],
    EXPO_VARIABLES,
  );
  if (exitCode !== 0)
    throw new SetupError(
      `The preview export failed with exit code ${exitCode}.`,
    );

  const server = express()
    .use(express.static(outputDirectory))
    .use((_request, response) =>
      response.sendFile('index.html', {root: outputDirectory}),
    )
    .listen(ports.preview, LOOPBACK_HOST);
  await once(server, 'listening');
}
