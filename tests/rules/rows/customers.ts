import {CUSTOMER_ID, DEPARTMENT_ID} from '../actors';
import type {Rows} from '../row';

export const customerRows: Rows = {
  customers: {
    buildDocument: () => ({id: CUSTOMER_ID, departmentId: DEPARTMENT_ID}),
    changes: {name: 'Kanzlei Berger'},
  },
  customerEvents: {
    buildDocument: () => ({
      id: 'event',
      customerId: CUSTOMER_ID,
      departmentId: DEPARTMENT_ID,
    }),
    changes: {title: 'Drucker'},
  },
  contacts: {
    buildDocument: () => ({
      id: 'contact',
      customerId: CUSTOMER_ID,
      departmentId: DEPARTMENT_ID,
    }),
    changes: {name: 'Empfang'},
  },
};
