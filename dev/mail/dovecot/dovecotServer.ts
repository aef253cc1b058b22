import {
  chmodSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import which from 'which';
import {startService} from '../../environment/childProcess';
import {LOOPBACK_HOST} from '../../environment/ports';
import {registerCleanup, SetupError} from '../../environment/runScript';
import {IMAP_PASSWORD, runImapSession} from '../imapAccount';

/** Dovecot 2.3 syntax. */
function buildConfig(directory: string, port: number): string {
  return `base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = /dev/stderr
protocols = imap
listen = ${LOOPBACK_HOST}
ssl = no
disable_plaintext_auth = no
mail_location = maildir:${directory}/mail/%u
passdb {
  driver = static
  args = password=${IMAP_PASSWORD}
}
userdb {
  driver = static
  args = uid=nobody gid=nogroup home=${directory}/mail/%u
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
}
service anvil {
  chroot =
}
`;
}

/** Starts Dovecot with a temporary store in which every user name has its own inbox. */
export async function startDovecot(
  port: number,
  logPath: string,
): Promise<void> {
  const command = which.sync('dovecot', {nothrow: true});
  if (!command)
    throw new SetupError(
      'Dovecot is missing: install dovecot-imapd 2.3 and put "dovecot" on PATH.',
    );
  if (process.getuid?.() !== 0)
    throw new SetupError('Dovecot needs root: run this script with sudo.');

  const directory = mkdtempSync(join(tmpdir(), 'servitakt-dovecot-'));
  registerCleanup(() => rmSync(directory, {recursive: true, force: true}));
  // Dovecot's mail processes run as the user `nobody`.
  chmodSync(directory, 0o755);
  mkdirSync(join(directory, 'mail'));
  chmodSync(join(directory, 'mail'), 0o777);
  const configPath = join(directory, 'dovecot.conf');
  writeFileSync(configPath, buildConfig(directory, port));

  await startService({
    name: 'Dovecot',
    command,
    commandArguments: ['-F', '-c', configPath],
    logPath,
    isReady: () =>
      runImapSession({port, address: 'readiness'}, client =>
        client.noop(),
      ).then(() => true),
  });
}
