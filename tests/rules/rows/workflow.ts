import type {Rows} from '../row';

export const workflowRows: Rows = {
  workflowStatuses: {
    buildDocument: () => ({id: 'new', allowedNext: ['inProgress']}),
    changes: {allowedNext: ['closed']},
  },
  statusRedirects: {
    buildDocument: () => ({id: 'waiting', targetStatusId: 'inProgress'}),
    changes: {targetStatusId: 'closed'},
  },
  ticketCategories: {
    buildDocument: () => ({id: 'network', name: 'Network'}),
    changes: {name: 'Printers'},
  },
};
