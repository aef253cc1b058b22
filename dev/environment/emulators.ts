import {copyFileSync, mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {runProcess, startService} from './childProcess';
import {getFunctionsUrl, LOOPBACK_HOST, PROJECT_ID, type Ports} from './ports';
import {SetupError} from './runScript';
import {ROOT_DIRECTORY} from './settings';

export interface ServiceAddresses {
  /** The address that the phone-facing services bind to. */
  bindHost: string;
  ports: Ports;
  /** Holds the generated configuration, builds and logs. */
  runtimeDirectory: string;
}

function writeFirebaseConfig({
  bindHost,
  ports,
  runtimeDirectory,
}: ServiceAddresses): void {
  const config = {
    firestore: {rules: 'firestore.rules'},
    functions: [{source: 'functions', runtime: 'nodejs22'}],
    emulators: {
      auth: {host: bindHost, port: ports.auth},
      firestore: {
        host: bindHost,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: {host: bindHost, port: ports.functions},
      hub: {host: LOOPBACK_HOST, port: ports.hub},
      logging: {host: LOOPBACK_HOST, port: ports.logging},
      eventarc: {host: LOOPBACK_HOST, port: ports.eventarc},
      tasks: {host: LOOPBACK_HOST, port: ports.tasks},
      ui: {enabled: false},
      singleProjectMode: false,
    },
  };
  writeFileSync(
    join(runtimeDirectory, 'firebase.json'),
    JSON.stringify(config),
  );
  copyFileSync(
    join(ROOT_DIRECTORY, 'firestore.rules'),
    join(runtimeDirectory, 'firestore.rules'),
  );
}

/** A private CLI configuration prevents its usage reports and its message-of-the-day request. */
function writeCliConfig(configDirectory: string): void {
  mkdirSync(join(configDirectory, 'configstore'), {recursive: true});
  writeFileSync(
    join(configDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({motd: {fetched: Date.now()}, usage: false}),
  );
}

/** The CLI keeps running when the functions fail to load, so readiness is an answer from one. */
async function isFunctionAnswering(ports: Ports): Promise<boolean> {
  const response = await fetch(
    `${getFunctionsUrl(LOOPBACK_HOST, ports)}/executeCommands`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({data: {}}),
    },
  );
  return response.status === 401;
}

export async function startEmulators(
  addresses: ServiceAddresses,
): Promise<void> {
  const {ports, runtimeDirectory} = addresses;
  const exitCode = await runProcess(process.execPath, [
    'functions/build.mjs',
    'dev/functions/index.ts',
    join(runtimeDirectory, 'functions'),
  ]);
  if (exitCode !== 0)
    throw new SetupError(
      `The functions build failed with exit code ${exitCode}.`,
    );

  const configDirectory = join(runtimeDirectory, 'config');
  writeFirebaseConfig(addresses);
  writeCliConfig(configDirectory);
  await startService({
    name: 'The Firebase emulator suite',
    command: 'firebase',
    commandArguments: [
      'emulators:start',
      '--project',
      PROJECT_ID,
      '--only',
      'auth,firestore,functions',
    ],
    cwd: runtimeDirectory,
    env: {
      ...process.env,
      XDG_CONFIG_HOME: configDirectory,
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    logPath: join(runtimeDirectory, 'emulators.log'),
    isReady: () => isFunctionAnswering(ports),
  });
}
