import {CUSTOMER_ID, DEPARTMENT_ID} from '../actors';
import type {Rows} from '../row';

export const attachmentRows: Rows = {
  attachments: {
    buildDocument: () => ({
      id: 'file',
      customerId: CUSTOMER_ID,
      departmentId: DEPARTMENT_ID,
      isPublic: false,
    }),
    changes: {isPublic: true},
  },
  // A chunk without an attachment. attachmentChunks.test.ts covers the others.
  attachmentChunks: {
    buildDocument: () => ({id: 'upload_0', attachmentId: 'upload'}),
    changes: {attachmentId: 'file'},
    access: {readableBy: 'server'},
  },
  attachmentUploads: {
    buildDocument: () => ({id: 'upload'}),
    changes: {storedChunkCount: 2},
  },
};
