import {
  buildCustomerPayload,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {TestClock} from '@servitakt/dev/testing/TestClock';
import {buildCommand, TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  buildTicketPayload,
  createTicket,
} from '@servitakt/dev/testing/ticketFactories';
import {
  addDepartmentUser,
  createDepartment,
  updateUser,
} from '@servitakt/dev/testing/userFactories';
import {
  buildFieldUpdate,
  DAY_MS,
  MAX_COMMAND_AGE_DAYS,
  SCHEMA_VERSION,
  TRIAL_DAYS,
} from '@servitakt/domain';

let clock: TestClock;
let tenant: TestTenant;

beforeEach(async () => {
  clock = new TestClock();
  tenant = await TestTenant.create({dependencies: {getNow: clock.getNow}});
});

function buildTicketCommand() {
  return {
    ...buildCommand('createTicket', buildTicketPayload()),
    createdAt: clock.getNow(),
  };
}

function setReadOnly() {
  return tenant.changeRecords(async records =>
    records.update('tenants', await records.get('tenants', tenant.id), {
      plan: 'essential',
      isReadOnly: true,
    }),
  );
}

describe('idempotency', () => {
  test('a replayed command is accepted and has one effect', async () => {
    const command = buildTicketCommand();
    await tenant.sendCommand(command);
    const auditEntries = await tenant.listRecords('auditEntries');

    const result = await tenant.sendCommand(command);

    expect(result.isAccepted).toBe(true);
    expect(await tenant.listRecords('tickets')).toHaveLength(1);
    expect(await tenant.listRecords('auditEntries')).toEqual(auditEntries);
  });

  test('concurrent replays are all accepted and use one ticket number', async () => {
    const command = buildTicketCommand();

    const results = await Promise.all(
      [1, 2, 3].map(() => tenant.sendCommand(command)),
    );

    expect(results.map(result => result.isAccepted)).toEqual([
      true,
      true,
      true,
    ]);
    expect(await tenant.listRecords('ticketEntries')).toHaveLength(1);
    expect(await createTicket(tenant)).toMatchObject({number: 2});
  });

  test('a replay returns the conflicts of the first run', async () => {
    const ticket = await createTicket(tenant);
    await tenant.runCommand(
      'updateTicket',
      buildFieldUpdate(ticket, {title: 'Server'}),
    );
    const command = buildCommand(
      'updateTicket',
      buildFieldUpdate(ticket, {title: 'Phone'}),
    );
    const firstResult = await tenant.sendCommand(command);

    expect(firstResult).toMatchObject({conflicts: [{field: 'title'}]});
    expect(await tenant.sendCommand(command)).toEqual(firstResult);
  });

  test('a replay is accepted after the tenant has become read-only', async () => {
    const command = buildTicketCommand();
    await tenant.sendCommand(command);
    await setReadOnly();

    expect(await tenant.sendCommand(command)).toMatchObject({isAccepted: true});
  });

  test("one user's command id does not suppress another user's command", async () => {
    const technician = await tenant.addUser('technician');
    const command = buildTicketCommand();
    await tenant.sendCommand(command);

    await tenant.sendCommand(
      {...buildTicketCommand(), id: command.id},
      technician,
    );

    expect(await tenant.listRecords('tickets')).toHaveLength(2);
  });

  test('a creation never overwrites a record', async () => {
    const ticket = await createTicket(tenant);

    const result = await tenant.tryCommand(
      'createTicket',
      buildTicketPayload({id: ticket.id, title: 'Overwritten'}),
    );

    expect(result).toMatchObject({failure: {kind: 'alreadyExists'}});
    expect(await tenant.getRecord('tickets', ticket.id)).toEqual(ticket);
  });
});

describe('authorization', () => {
  test('a portal user cannot run a staff command', async () => {
    const portalUser = await tenant.addUser('portal');

    expect(
      await tenant.sendCommand(buildTicketCommand(), portalUser),
    ).toMatchObject({failure: {kind: 'permissionDenied'}});
  });

  test('the role comes from the user document', async () => {
    await updateUser(tenant, tenant.admin.id, {role: 'technician'});

    expect(
      await tenant.tryCommand('createCustomer', buildCustomerPayload()),
    ).toMatchObject({failure: {kind: 'permissionDenied'}});
  });

  test("another department's record counts as missing", async () => {
    const support = await createDepartment(tenant, 'Support');
    const customer = await createCustomer(tenant, {departmentId: support.id});
    const technician = await addDepartmentUser(tenant, 'technician');

    const result = await tenant.tryCommand(
      'createTicket',
      buildTicketPayload({customerId: customer.id}),
      technician,
    );

    expect(result).toMatchObject({failure: {kind: 'notFound'}});
  });

  test("another tenant's record counts as missing", async () => {
    const customer = await createCustomer(await TestTenant.create());

    const result = await tenant.tryCommand(
      'createTicket',
      buildTicketPayload({customerId: customer.id}),
    );

    expect(result).toMatchObject({failure: {kind: 'notFound'}});
  });

  test('a read-only tenant cannot write', async () => {
    await setReadOnly();

    expect(await tenant.sendCommand(buildTicketCommand())).toMatchObject({
      failure: {kind: 'readOnly'},
    });
  });

  test('a trial is read-only from trialEndsAt, without the expiry job', async () => {
    clock.advance(TRIAL_DAYS * DAY_MS - 1);
    const resultBefore = await tenant.sendCommand(buildTicketCommand());
    clock.advance(1);
    const resultAfter = await tenant.sendCommand(buildTicketCommand());

    expect(resultBefore.isAccepted).toBe(true);
    expect(resultAfter).toMatchObject({failure: {kind: 'readOnly'}});
  });

  test.each([{sessionVersion: 2}, {active: false}])(
    'the session is refused after the user changes to %j',
    async fields => {
      await updateUser(tenant, tenant.admin.id, fields);

      await expect(
        tenant.sendCommand(buildTicketCommand()),
      ).rejects.toMatchObject({code: 'unauthenticated'});
      expect(await tenant.listRecords('tickets')).toEqual([]);
    },
  );
});

describe('validation', () => {
  test('a command expires after MAX_COMMAND_AGE_DAYS', async () => {
    const createdAt = clock.getNow() - MAX_COMMAND_AGE_DAYS * DAY_MS;

    expect(
      await tenant.sendCommand({...buildTicketCommand(), createdAt}),
    ).toMatchObject({isAccepted: true});
    expect(
      await tenant.sendCommand({
        ...buildTicketCommand(),
        createdAt: createdAt - 1,
      }),
    ).toMatchObject({failure: {kind: 'commandExpired'}});
  });

  test.each([
    {type: 'unknownType'},
    {type: 'constructor'},
    {schemaVersion: SCHEMA_VERSION + 1},
  ])('a command with %j is unsupported', async fields => {
    expect(
      await tenant.sendCommand({...buildTicketCommand(), ...fields}),
    ).toMatchObject({failure: {kind: 'unsupportedCommand'}});
  });

  test('an invalid payload is rejected with its field names', async () => {
    const result = await tenant.tryCommand(
      'createTicket',
      buildTicketPayload({title: ' ', customerId: 'a/b'}),
    );

    expect(result).toMatchObject({
      failure: {kind: 'invalidInput', fields: ['title', 'customerId']},
    });
  });

  test('a payload cannot set the fields that the server owns', async () => {
    const payload = {...buildTicketPayload(), number: 99, statusId: 'closed'};

    await tenant.runCommand('createTicket', payload);

    expect(await tenant.getRecord('tickets', payload.id)).toMatchObject({
      number: 1,
      statusId: 'new',
    });
  });
});
