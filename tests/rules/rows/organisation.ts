import {DEPARTMENT_ID} from '../actors';
import type {Row, Rows} from '../row';

export const preferencesRow: Row = {
  buildDocument: ({ownerId}) => ({
    id: ownerId,
    ownerId,
    language: 'system',
    theme: 'system',
  }),
  changes: {theme: 'dark'},
};

export const organisationRows: Rows = {
  accounts: {
    buildDocument: ({ownerId}) => ({id: ownerId}),
    changes: {tenantId: 'otherTenant'},
  },
  users: {
    buildDocument: () => ({
      id: 'colleague',
      role: 'technician',
      customerId: null,
    }),
    changes: {role: 'admin'},
  },
  departments: {
    buildDocument: () => ({id: DEPARTMENT_ID, parentId: null}),
    changes: {parentId: 'sales'},
  },
  invitations: {
    buildDocument: () => ({id: 'invitation', role: 'technician'}),
    changes: {role: 'admin'},
  },
  invitationAddresses: {
    buildDocument: ({ownerId}) => ({id: ownerId}),
    changes: {email: 'other@systemhaus.example'},
  },
  preferences: preferencesRow,
};
