import {
  buildQuery,
  organisationQueries,
  type RecordQuery,
} from '@servitakt/domain';

export const STAFF_INVITATIONS_QUERY = buildQuery(
  organisationQueries.invitations,
  {equals: {customerId: null}},
);

export function buildStaffQuery(active: boolean): RecordQuery<'users'> {
  return buildQuery(organisationQueries.users, {
    equals: {active, customerId: null},
  });
}
