import {CUSTOMER_ID, DEPARTMENT_ID} from '../actors';
import type {Row, Rows} from '../row';

const scope = {customerId: CUSTOMER_ID, departmentId: DEPARTMENT_ID};

export const savedFilterRow: Row = {
  buildDocument: ({ownerId}) => ({
    id: `filter-${ownerId}`,
    ownerId,
    name: 'Critical',
    filter: {isClosed: false, priority: 'critical', customerId: null},
    isDeleted: false,
  }),
  changes: {name: 'Urgent'},
};

export const triageRows: Rows = {
  savedFilters: savedFilterRow,
  followUpReminders: {
    buildDocument: () => ({id: 'reminder'}),
    changes: {setterId: 'colleague'},
  },
  tasks: {buildDocument: () => ({id: 'task', ...scope}), changes: {done: true}},
  checklistItems: {
    buildDocument: () => ({id: 'item', ...scope}),
    changes: {done: true},
  },
  recurringTickets: {
    buildDocument: () => ({id: 'template', ...scope}),
    changes: {isPaused: true},
  },
};
