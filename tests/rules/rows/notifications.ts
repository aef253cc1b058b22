import {CUSTOMER_ID, DEPARTMENT_ID} from '../actors';
import type {Rows} from '../row';

export const notificationRows = {
  notifications: {
    buildDocument: ({ownerId}) => ({
      id: 'notification',
      ownerId,
      customerId: CUSTOMER_ID,
      departmentId: DEPARTMENT_ID,
      isRead: false,
    }),
    changes: {isRead: true},
  },
  notificationSettings: {
    buildDocument: ({ownerId}) => ({
      id: ownerId,
      ownerId,
      device: {},
      mail: {},
    }),
    changes: {mail: {noteAdded: true}},
  },
} satisfies Rows;
