import type {Rows} from '../row';

export const dispatchRows: Rows = {
  workloads: {
    buildDocument: () => ({id: 'user', openMinutes: 60, openTicketCount: 1}),
    changes: {openMinutes: 0},
  },
};
