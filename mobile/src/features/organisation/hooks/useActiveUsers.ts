import type {User} from '@servitakt/domain';
import {useRecords, type RecordList} from '@app/sync';
import {buildStaffQuery} from '../queries';

/** The active staff, without portal users. */
export function useActiveUsers(): RecordList<User> {
  return useRecords(buildStaffQuery(true));
}
