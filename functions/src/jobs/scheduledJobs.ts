import type {ScheduleOptions} from 'firebase-functions/scheduler';
import {deleteExpiredUploads} from '../attachments/uploads';
import type {Dependencies} from '../dependencies';
import {pollMailboxes} from '../mail/pollMailboxes';
import {deliverDueMails} from '../outbox/outbox';
import {expireTrials} from '../plans/expireTrials';
import {createRecurringTickets} from '../recurring/createRecurringTickets';
import {notifySlaBreaches} from '../sla/notifySlaBreaches';
import {deliverDueTicketMails} from '../outbox/ticketMails';
import {notifyFollowUps} from '../triage/followUps';

interface ScheduledJob {
  /** `schedule` is in Europe/Berlin. */
  options: ScheduleOptions;
  /** Runs can overlap or repeat, so it must be idempotent. */
  run: (dependencies: Dependencies) => Promise<void>;
}

/** Each entry deploys as one scheduled function, and `npm run dev` runs it on a timer. */
export const scheduledJobs = {
  deliverDueMails: {
    options: {schedule: 'every 1 minutes'},
    run: deliverDueMails,
  },
  expireTrials: {
    options: {schedule: 'every 15 minutes'},
    run: expireTrials,
  },
  deliverDueTicketMails: {
    options: {schedule: 'every 1 minutes', memory: '2GiB'},
    run: deliverDueTicketMails,
  },
  deleteExpiredUploads: {
    options: {schedule: 'every day 03:30', timeoutSeconds: 540},
    run: deleteExpiredUploads,
  },
  notifySlaBreaches: {
    options: {schedule: 'every 1 minutes'},
    run: notifySlaBreaches,
  },
  notifyFollowUps: {
    options: {schedule: 'every 5 minutes'},
    run: notifyFollowUps,
  },
  createRecurringTickets: {
    options: {schedule: 'every 5 minutes', timeoutSeconds: 280},
    run: createRecurringTickets,
  },
  pollMailboxes: {
    options: {schedule: 'every 1 minutes', timeoutSeconds: 120, memory: '2GiB'},
    run: pollMailboxes,
  },
} satisfies Record<string, ScheduledJob>;

export type JobName = keyof typeof scheduledJobs;
