import {hasPermission, roleSchema} from './permissions';

// The rules tests derive their expectations from the table, so this pins the table itself.
test.each([
  [
    'readOrganisation',
    ['technician', 'dispatcher', 'manager', 'admin', 'reseller'],
  ],
  ['workTickets', ['technician', 'dispatcher', 'manager', 'admin', 'reseller']],
  [
    'readCustomers',
    ['technician', 'dispatcher', 'manager', 'admin', 'reseller'],
  ],
  ['assignTickets', ['dispatcher', 'admin', 'reseller']],
  ['manageCustomers', ['manager', 'admin', 'reseller']],
  ['manageMailboxes', ['admin', 'reseller']],
  ['readAuditLog', ['admin', 'reseller']],
] as const)('%s belongs to %j', (permission, expectedRoles) => {
  expect(
    roleSchema.options.filter(role => hasPermission(role, permission)),
  ).toEqual(expectedRoles);
});
