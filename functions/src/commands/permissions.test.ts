import {randomUUID} from 'node:crypto';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  commandDefinitions,
  hasPermission,
  roleSchema,
  SCHEMA_VERSION,
} from '@servitakt/domain';

let tenant: TestTenant;

beforeAll(async () => {
  tenant = await TestTenant.create();
});

// The role is checked before the payload, so `invalidInput` shows that the role has passed.
test.each(roleSchema.options)(
  'every command treats role=%s as the permission table says',
  async role => {
    const caller = await tenant.addUser(role);
    const failureKinds: Record<string, string | null> = {};
    const expectedKinds: Record<string, string> = {};

    for (const [type, {permission}] of Object.entries(commandDefinitions)) {
      const result = await tenant.sendCommand(
        {
          id: randomUUID(),
          type,
          schemaVersion: SCHEMA_VERSION,
          createdAt: Date.now(),
          payload: 'not an object',
        },
        caller,
      );
      failureKinds[type] = result.isAccepted ? null : result.failure.kind;
      expectedKinds[type] = hasPermission(role, permission)
        ? 'invalidInput'
        : 'permissionDenied';
    }

    expect(failureKinds).toEqual(expectedKinds);
  },
);
