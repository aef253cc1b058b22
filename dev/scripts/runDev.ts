import {networkInterfaces} from 'node:os';
import {parseArgs} from 'node:util';
import {DEMO_PASSWORD} from '../demo/logins';
import {seedDemoCompany} from '../demo/seedDemoCompany';
import {startPhoneBundler, startPreviewBundler} from '../environment/expo';
import {LOOPBACK_HOST} from '../environment/ports';
import {runScript, SetupError, waitForSignal} from '../environment/runScript';
import {startBackend} from '../environment/startBackend';
import {startJobTimers} from '../functions/startJobTimers';

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find(candidate => candidate?.family === 'IPv4' && !candidate.internal);
  if (!address)
    throw new SetupError(
      '--lan needs a network interface with an IPv4 address.',
    );
  return address.address;
}

runScript(async () => {
  const {lan: isLan} = parseArgs({options: {lan: {type: 'boolean'}}}).values;
  const phoneHost = isLan ? getLanAddress() : LOOPBACK_HOST;

  console.log('Starting the emulators and mail servers…');
  const addresses = await startBackend(
    'dev',
    isLan ? '0.0.0.0' : LOOPBACK_HOST,
  );
  console.log('Seeding the demo company and starting the bundlers…');
  const [{logins, portalLogin}] = await Promise.all([
    seedDemoCompany(),
    startPreviewBundler(addresses),
    startPhoneBundler(addresses, phoneHost),
  ]);
  startJobTimers();

  const {ports} = addresses;
  const loginLines = [...Object.values(logins), portalLogin].map(
    ({role, email}) => `  ${role.padEnd(11)}${email}`,
  );
  console.log(`
Dev console  http://${LOOPBACK_HOST}:${ports.console}
Preview      http://${LOOPBACK_HOST}:${ports.preview}
Phone        exp://${phoneHost}:${ports.metro}

Test logins (password ${DEMO_PASSWORD}; the dev console shows the sign-in code)
${loginLines.join('\n')}

Press Ctrl+C to stop.`);
  return waitForSignal();
});
