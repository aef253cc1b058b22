import type {FirebaseSettings} from '@servitakt/mobile/src/firebase/settings';

export const PROJECT_ID = 'demo-servitakt';
const REGION = 'europe-west3';
export const LOOPBACK_HOST = '127.0.0.1';

/** Each profile has its own block of ports, so that tests can run beside `npm run dev`. */
export const PROFILE_BASE_PORTS = {
  dev: 18000,
  test: 18020,
  e2e: 18040,
  benchmark: 18060,
};
export type Profile = keyof typeof PROFILE_BASE_PORTS;

const PORT_OFFSETS = {
  console: 0,
  preview: 1,
  metro: 2,
  auth: 3,
  firestore: 4,
  functions: 5,
  smtp: 6,
  imap: 7,
  firestoreWebsocket: 8,
  hub: 9,
  logging: 10,
  eventarc: 11,
  tasks: 12,
  graph: 13,
};

export type Ports = Record<keyof typeof PORT_OFFSETS, number>;

export function getPorts(basePort: number): Ports {
  return Object.fromEntries(
    Object.entries(PORT_OFFSETS).map(([name, offset]) => [
      name,
      basePort + offset,
    ]),
  ) as Ports;
}

export function getPortsFromPreviewPort(previewPort: number): Ports {
  return getPorts(previewPort - PORT_OFFSETS.preview);
}

export function getFunctionsUrl(host: string, ports: Ports): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}`;
}

/** The app's Firebase settings for the emulators on `host`. */
export function getFirebaseSettings(
  host: string,
  ports: Ports,
): Required<Omit<FirebaseSettings, 'appId'>> {
  return {
    apiKey: 'demo',
    projectId: PROJECT_ID,
    authUrl: `http://${host}:${ports.auth}`,
    firestoreHost: `${host}:${ports.firestore}`,
    functionsUrl: getFunctionsUrl(host, ports),
  };
}
