import {randomUUID} from 'node:crypto';
import {seedDemoCompany} from '../demo/seedDemoCompany';
import {runScript} from '../environment/runScript';

// For the app's Jest tests, whose React Native globals break the server's mail clients.
runScript(async () => {
  const {tenantId} = await seedDemoCompany(`-${randomUUID()}`);
  console.log(tenantId);
  return 0;
});
