import {spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {openSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {failScript, registerCleanup, SetupError} from './runScript';
import {ROOT_DIRECTORY} from './settings';

const STOP_TIMEOUT_MS = 15_000;
const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

interface ServiceSetup extends Pick<SpawnOptions, 'cwd' | 'env'> {
  name: string;
  command: string;
  commandArguments: string[];
  logPath: string;
  isReady: () => Promise<boolean>;
}

/** Starts a long-running process, waits until it is ready, and stops it with the script. */
export async function startService({
  name,
  command,
  commandArguments,
  logPath,
  isReady,
  cwd,
  env,
}: ServiceSetup): Promise<void> {
  const log = openSync(logPath, 'w');
  // Its own process group keeps a terminal's Ctrl+C from arriving twice, which aborts a clean stop.
  const child = spawn(command, commandArguments, {
    cwd,
    env: {...process.env, ...env},
    stdio: ['ignore', log, log],
    detached: true,
  });
  const exit = once(child, 'exit');
  void exit.then(() =>
    failScript(new SetupError(`${name} stopped unexpectedly. See ${logPath}`)),
  );
  registerCleanup(async () => {
    child.kill('SIGINT');
    const timeout = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exit;
    clearTimeout(timeout);
  });

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady().catch(() => false))) {
    if (Date.now() > deadline) {
      throw new SetupError(
        `${name} was not ready after ${START_TIMEOUT_MS / 1000} s. See ${logPath}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Runs a process in the repository root and returns its exit code. */
export async function runProcess(
  command: string,
  commandArguments: string[],
  env?: Record<string, string>,
): Promise<number> {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, ...env},
    stdio: 'inherit',
  });
  registerCleanup(() => void child.kill());
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  return exitCode ?? 1;
}
