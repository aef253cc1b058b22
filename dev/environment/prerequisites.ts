import {once} from 'node:events';
import {createServer} from 'node:net';
import which from 'which';
import type {Ports} from './ports';
import {SetupError} from './runScript';

const INSTALL_HINTS = {
  java: 'Java is missing: install JDK 17 or later and put "java" on PATH.',
  firebase:
    'The Firebase CLI is missing: run "npm install --global firebase-tools@14".',
};

export function assertProgramsInstalled(): void {
  for (const [program, hint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(program, {nothrow: true})) throw new SetupError(hint);
  }
}

export async function assertPortsFree(
  host: string,
  ports: Ports,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch {
      throw new SetupError(
        `Port ${port} (${name}) is in use: stop its process or set SERVITAKT_PORT_OFFSET=100.`,
      );
    }
    await once(server.close(), 'close');
  }
}
