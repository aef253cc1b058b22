import {buildQuery, organisationQueries, type User} from '@servitakt/domain';
import {useRecords, type RecordList} from '@app/sync';

const ACTIVE_USERS_QUERY = buildQuery(organisationQueries.users, {
  equals: {active: true},
});

export function useActiveUsers(): RecordList<User> {
  return useRecords(ACTIVE_USERS_QUERY);
}
