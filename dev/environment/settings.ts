import {resolve} from 'node:path';
import {
  getPorts,
  LOOPBACK_HOST,
  PROFILE_BASE_PORTS,
  PROJECT_ID,
  type Ports,
  type Profile,
} from './ports';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');

/** `SERVITAKT_PORT_OFFSET` shifts every port, for a second checkout on one machine. */
export function getProfilePorts(profile: Profile): Ports {
  return getPorts(
    PROFILE_BASE_PORTS[profile] +
      Number(process.env.SERVITAKT_PORT_OFFSET ?? 0),
  );
}

/** Points the Admin SDK of this process and of its children at the emulators on `ports`. */
export function exportEmulatorVariables(ports: Ports): void {
  Object.assign(process.env, {
    SERVITAKT_BASE_PORT: String(ports.console),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    // Stops Google's auth library from probing the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  });
}

/** Returns the ports that `exportEmulatorVariables` announced. */
export function getRunningPorts(): Ports {
  const basePort = process.env.SERVITAKT_BASE_PORT;
  if (!basePort)
    throw new Error(
      'SERVITAKT_BASE_PORT is not set: start this through an npm script',
    );
  return getPorts(Number(basePort));
}
