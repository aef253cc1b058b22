import type {Rows} from '../row';

export const auditRows: Rows = {
  auditEntries: {
    buildDocument: ({ownerId}) => ({id: 'entry', userId: ownerId}),
    changes: {userId: 'colleague'},
  },
};
