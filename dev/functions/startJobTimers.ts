import {setTimeout as sleep} from 'node:timers/promises';
import {
  scheduledJobs,
  type JobName,
} from '@servitakt/functions/src/jobs/scheduledJobs';
import {registerCleanup} from '../environment/runScript';
import {createDevDependencies} from './createDevDependencies';

const INTERVAL_MS_BY_JOB: Record<JobName, number> = {
  deliverDueMails: 30_000,
  expireTrials: 60_000,
  deliverDueTicketMails: 30_000,
  deleteExpiredUploads: 3_600_000,
  notifySlaBreaches: 15_000,
  notifyFollowUps: 30_000,
  createRecurringTickets: 30_000,
  pollMailboxes: 2000,
};

/** Runs every scheduled job repeatedly in this process, because the emulator has no scheduler. */
export function startJobTimers(): void {
  const dependencies = createDevDependencies();
  let isStopped = false;
  registerCleanup(() => {
    isStopped = true;
  });

  async function repeatJob(name: JobName): Promise<void> {
    while (!isStopped) {
      await scheduledJobs[name]
        .run(dependencies)
        .catch((error: unknown) =>
          console.error(`Job name=${name} failed`, error),
        );
      await sleep(INTERVAL_MS_BY_JOB[name]);
    }
  }
  for (const name of Object.keys(scheduledJobs) as JobName[])
    void repeatJob(name);
}
