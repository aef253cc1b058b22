import type {Rows} from '../row';

export const workflowRows: Rows = {
  workflowStatuses: {
    buildDocument: () => ({id: 'new', allowedNext: ['inProgress']}),
    changes: {allowedNext: ['closed']},
  },
};
