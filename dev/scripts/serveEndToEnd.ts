import {startExportedPreview} from '../environment/expo';
import {runScript, waitForSignal} from '../environment/runScript';
import {startBackend} from '../environment/startBackend';

runScript(async () => {
  await startExportedPreview(await startBackend('e2e'));
  return waitForSignal();
});
