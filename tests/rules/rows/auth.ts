import type {Rows} from '../row';

export const authRows: Rows = {
  codeChallenges: {
    buildDocument: ({ownerId}) => ({id: ownerId, failedAttemptCount: 5}),
    changes: {failedAttemptCount: 0},
    access: {readableBy: 'server', isTopLevel: true},
  },
};
