import {runProcess} from '../environment/childProcess';
import {runScript} from '../environment/runScript';
import {startBackend} from '../environment/startBackend';

runScript(async () => {
  await startBackend('test');
  return runProcess(process.execPath, [
    require.resolve('jest/bin/jest'),
    ...process.argv.slice(2),
  ]);
});
