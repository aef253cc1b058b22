/** A problem with the machine that the user can fix. It is printed as one line. */
export class SetupError extends Error {}

type Cleanup = () => Promise<void> | void;

const cleanups: Cleanup[] = [];
let shutdown: Promise<never> | undefined;

/** Cleanups run in reverse order when the script ends, fails or receives a signal. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function runCleanupsAndExit(exitCode: number): Promise<never> {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await cleanup();
  }
  process.exit(exitCode);
}

function exitScript(exitCode: number): void {
  shutdown ??= runCleanupsAndExit(exitCode);
}

export function failScript(error: unknown): void {
  if (!shutdown)
    console.error(error instanceof SetupError ? error.message : error);
  exitScript(1);
}

/** Runs `main` and exits with the code that it returns. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitScript(130));
  }
  process.on('uncaughtException', failScript);
  main().then(exitScript, failScript);
}

/** Keeps a script that serves requests alive until it receives a signal. */
export function waitForSignal(): Promise<never> {
  return new Promise(() => undefined);
}
