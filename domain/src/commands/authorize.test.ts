import {z} from 'zod';
import {findAuthorizationFailure} from './authorize';
import type {CommandDefinition} from './commandDefinition';

const proCommand: CommandDefinition = {
  payloadSchema: z.unknown(),
  permission: 'manageCustomers',
  module: 'contracts',
};

test.each([
  ['manager', 'pro', false, null],
  ['technician', 'pro', false, {kind: 'permissionDenied'}],
  ['manager', 'essential', false, {kind: 'planRequired', plan: 'pro'}],
  ['manager', 'essential', true, {kind: 'readOnly'}],
  ['technician', 'essential', true, {kind: 'permissionDenied'}],
] as const)(
  'role=%s plan=%s isReadOnly=%s gives %j',
  (role, plan, isReadOnly, expectedFailure) => {
    expect(
      findAuthorizationFailure(proCommand, role, {plan, isReadOnly}),
    ).toEqual(expectedFailure);
  },
);

test('isAllowedWhileReadOnly lifts the read-only check', () => {
  expect(
    findAuthorizationFailure(
      {...proCommand, isAllowedWhileReadOnly: true},
      'manager',
      {plan: 'pro', isReadOnly: true},
    ),
  ).toBeNull();
});
