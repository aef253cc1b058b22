import {CUSTOMER_ID, DEPARTMENT_ID} from '../actors';
import type {Rows} from '../row';

const scope = {customerId: CUSTOMER_ID, departmentId: DEPARTMENT_ID};

export const ticketRows: Rows = {
  tickets: {
    buildDocument: ({ownerId}) => ({
      id: 'ticket',
      assigneeId: ownerId,
      ...scope,
    }),
    changes: {statusId: 'closed'},
  },
  ticketEntries: {
    buildDocument: ({ownerId}) => ({
      id: 'note',
      kind: 'note',
      authorId: ownerId,
      ...scope,
    }),
    changes: {body: 'Toner replaced'},
  },
};
