import type {Rows} from '../row';

export const backgroundRows: Rows = {
  longJobs: {buildDocument: () => ({id: 'job'}), changes: {stepIndex: 1}},
  outboxMails: {
    buildDocument: () => ({id: 'mail'}),
    changes: {to: 'other@kunde.example'},
  },
};
