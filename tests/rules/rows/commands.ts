import {getReceiptId} from '@servitakt/domain';
import type {Rows} from '../row';

export const commandRows: Rows = {
  commandReceipts: {
    buildDocument: ({ownerId}) => ({
      id: getReceiptId(ownerId, 'command'),
      ownerId,
    }),
    changes: {conflicts: []},
  },
};
