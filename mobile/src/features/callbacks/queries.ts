import {buildQuery, callbackQueries} from '@servitakt/domain';

export const OPEN_CALLBACKS_QUERY = buildQuery(callbackQueries.byDueTime, {
  equals: {done: false},
});

export const DONE_CALLBACKS_QUERY = buildQuery(callbackQueries.byCompletion, {
  equals: {done: true},
});
