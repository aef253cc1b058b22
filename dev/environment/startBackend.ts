import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {startConsoleServer} from '../console/server';
import {startGraphServer} from '../graph/graphServer';
import {startImapServer} from '../mail/imapServer';
import {startSmtpServer} from '../mail/smtpServer';
import {startEmulators, type ServiceAddresses} from './emulators';
import {LOOPBACK_HOST, type Profile} from './ports';
import {assertPortsFree, assertProgramsInstalled} from './prerequisites';
import {
  exportEmulatorVariables,
  getProfilePorts,
  ROOT_DIRECTORY,
} from './settings';

/** Starts the emulators, the mail servers and the dev console, all empty. */
export async function startBackend(
  profile: Profile,
  bindHost: string = LOOPBACK_HOST,
  startImap: (port: number, logPath: string) => Promise<void> = startImapServer,
): Promise<ServiceAddresses> {
  const ports = getProfilePorts(profile);
  assertProgramsInstalled();
  await assertPortsFree(bindHost, ports);

  const runtimeDirectory = join(ROOT_DIRECTORY, '.runtime', profile);
  mkdirSync(runtimeDirectory, {recursive: true});
  exportEmulatorVariables(ports);

  const addresses = {bindHost, ports, runtimeDirectory};
  const capturedMails = await startSmtpServer(ports.smtp);
  await startImap(ports.imap, join(runtimeDirectory, 'imap.log'));
  await startGraphServer(ports.graph, capturedMails);
  await startConsoleServer({ports, capturedMails});
  await startEmulators(addresses);
  return addresses;
}
