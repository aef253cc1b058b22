import which from 'which';
import {LOOPBACK_HOST} from './ports';
import {SetupError} from './runScript';

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, {nothrow: true}))
      .find(Boolean);
  if (!path)
    throw new SetupError(
      'Chromium is missing: put "chromium" on PATH or set CHROMIUM_PATH.',
    );
  return path;
}

/** Playwright's options for the installed Chromium, which may reach only this machine. */
export function getLaunchOptions(): {executablePath: string; args: string[]} {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  };
}
