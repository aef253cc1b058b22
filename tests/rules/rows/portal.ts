import {CUSTOMER_ID, DEPARTMENT_ID} from '../actors';
import type {Rows} from '../row';

const scope = {customerId: CUSTOMER_ID, departmentId: DEPARTMENT_ID};

export const portalRows: Rows = {
  callbacks: {
    buildDocument: () => ({id: 'callback', ...scope}),
    changes: {done: true},
  },
  portalAccesses: {
    buildDocument: () => ({id: 'contact', ...scope}),
    changes: {accessStatus: 'active'},
  },
  portalTenants: {
    buildDocument: ({tenantId}) => ({id: tenantId}),
    changes: {isReadOnly: false},
  },
  portalTickets: {
    buildDocument: () => ({id: 'ticket', customerId: CUSTOMER_ID}),
    changes: {isClosed: true},
  },
  portalCallbacks: {
    buildDocument: () => ({id: 'callback', customerId: CUSTOMER_ID}),
    changes: {topic: 'Laptop'},
  },
  // A message without a portal ticket. portal.test.ts covers the others.
  portalMessages: {
    buildDocument: () => ({
      id: 'message',
      customerId: CUSTOMER_ID,
      ticketId: 'hiddenTicket',
    }),
    changes: {body: 'Solved'},
    access: {readableBy: 'server'},
  },
};
