import {runProcess} from '../../environment/childProcess';
import {LOOPBACK_HOST} from '../../environment/ports';
import {runScript} from '../../environment/runScript';
import {startBackend} from '../../environment/startBackend';
import {startDovecot} from './dovecotServer';

/** Runs the mail intake tests with Dovecot in place of the in-memory IMAP server. */
runScript(async () => {
  await startBackend('test', LOOPBACK_HOST, startDovecot);
  return runProcess(process.execPath, [
    require.resolve('jest/bin/jest'),
    '--selectProjects',
    'node',
    '--testPathPattern',
    'functions/src/mail/',
    ...process.argv.slice(2),
  ]);
});
