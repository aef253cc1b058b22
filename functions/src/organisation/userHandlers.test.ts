import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {
  addDepartmentUser,
  createDepartment,
} from '@servitakt/dev/testing/userFactories';
import {
  buildFieldUpdate,
  NO_DEPARTMENT,
  type PayloadOf,
  type User,
} from '@servitakt/domain';
import {grantResellerRole} from './grantResellerRole';

const REVOKED = {code: 'unauthenticated'};

let tenant: TestTenant;
let technician: User;

beforeEach(async () => {
  tenant = await TestTenant.create();
  technician = await tenant.addUser('technician');
});

function tryUpdate(user: User, fields: PayloadOf<'updateUser'>['changes']) {
  return tenant.tryCommand('updateUser', buildFieldUpdate(user, fields));
}

function deactivateUser({id}: User, successorId: string | null = null) {
  return tenant.tryCommand('deactivateUser', {id, successorId});
}

async function createDepartmentTicket() {
  const department = await createDepartment(tenant, 'Network');
  const customer = await createCustomer(tenant, {departmentId: department.id});
  return createTicket(tenant, {
    customerId: customer.id,
    assigneeId: technician.id,
  });
}

describe('the open session', () => {
  test.each([
    ['a role change', () => tryUpdate(technician, {role: 'dispatcher'})],
    ['deactivation', () => deactivateUser(technician)],
    [
      'revocation by an admin',
      () => tenant.runCommand('revokeUserSessions', {id: technician.id}),
    ],
    [
      'revocation by the user',
      () => tenant.runCommand('revokeOwnSessions', {}, technician),
    ],
  ])('ends with %s', async (_, runChange) => {
    await runChange();

    await expect(createTicket(tenant, {}, technician)).rejects.toMatchObject(
      REVOKED,
    );
  });

  test('survives a change of skills', async () => {
    await tryUpdate(technician, {skills: ['Network']});

    expect(await createTicket(tenant, {}, technician)).toMatchObject({
      number: 1,
    });
  });

  test('stays ended after reactivation', async () => {
    await deactivateUser(technician);
    await tenant.runCommand('reactivateUser', {id: technician.id});

    expect(await tenant.getRecord('users', technician.id)).toMatchObject({
      active: true,
    });
    await expect(createTicket(tenant, {}, technician)).rejects.toMatchObject(
      REVOKED,
    );
  });
});

describe('roles', () => {
  test('the last admin cannot be demoted', async () => {
    expect(await tryUpdate(tenant.admin, {role: 'manager'})).toMatchObject({
      failure: {rule: 'lastAdmin'},
    });
  });

  test('the last active admin cannot be deactivated', async () => {
    await tenant.addUser('admin', {active: false});

    expect(await deactivateUser(tenant.admin)).toMatchObject({
      failure: {rule: 'lastAdmin'},
    });
  });

  test('one of two admins can be demoted', async () => {
    await tenant.addUser('admin');

    expect(await tryUpdate(tenant.admin, {role: 'manager'})).toMatchObject({
      isAccepted: true,
    });
  });

  test.each(['reseller', 'portal'] as const)(
    'an admin cannot grant role=%s',
    async role => {
      expect(await tryUpdate(technician, {role})).toMatchObject({
        failure: {rule: 'roleNotAssignable'},
      });
    },
  );

  test('the operator makes an admin a reseller', async () => {
    expect(
      await grantResellerRole(tenant.dependencies, tenant.admin),
    ).toMatchObject({role: 'reseller', sessionVersion: 2});
  });

  test('the operator cannot make a technician a reseller', async () => {
    await expect(
      grantResellerRole(tenant.dependencies, technician),
    ).rejects.toThrow('must be an active admin');
  });

  test('a promotion to admin removes the department scope', async () => {
    const user = await addDepartmentUser(tenant, 'technician');

    await tryUpdate(user, {role: 'admin'});

    expect(await tenant.getRecord('users', user.id)).toMatchObject({
      visibleDepartmentIds: null,
    });
  });
});

describe('assigned tickets', () => {
  test('deactivation hands an open ticket to the successor, with a history entry', async () => {
    const successor = await tenant.addUser('technician', {name: 'Sara'});
    const {id} = await createTicket(tenant, {assigneeId: technician.id});

    await deactivateUser(technician, successor.id);

    expect(await tenant.getRecord('tickets', id)).toMatchObject({
      assigneeId: successor.id,
      assigneeName: 'Sara',
    });
    expect((await tenant.listRecords('ticketEntries')).at(-1)).toMatchObject({
      authorId: tenant.admin.id,
      events: [{type: 'assigneeChanged', assigneeName: 'Sara'}],
    });
  });

  test('the successor is notified', async () => {
    const successor = await tenant.addUser('technician');
    const {id} = await createTicket(tenant, {assigneeId: technician.id});

    await deactivateUser(technician, successor.id);

    expect((await tenant.listRecords('notifications')).at(-1)).toMatchObject({
      ownerId: successor.id,
      ticketId: id,
    });
  });

  test('a closed ticket keeps its deactivated assignee', async () => {
    const ticket = await createTicket(tenant, {assigneeId: technician.id});
    await moveTicket(tenant, ticket, ['inProgress', 'closed']);

    await deactivateUser(technician);

    expect(await tenant.getRecord('tickets', ticket.id)).toMatchObject({
      assigneeId: technician.id,
    });
  });

  test('a ticket that the successor cannot see is unassigned', async () => {
    const successor = await addDepartmentUser(tenant, 'technician');
    const {id} = await createDepartmentTicket();

    await deactivateUser(technician, successor.id);

    expect(await tenant.getRecord('tickets', id)).toMatchObject({
      assigneeId: null,
    });
  });

  test('a deactivated user cannot be the successor', async () => {
    const successor = await tenant.addUser('technician', {active: false});

    expect(await deactivateUser(technician, successor.id)).toMatchObject({
      failure: {rule: 'assigneeUnavailable'},
    });
  });

  test('a change of department releases only the tickets that it hides', async () => {
    await createDepartmentTicket();
    await createTicket(tenant, {assigneeId: technician.id});
    const sales = await createDepartment(tenant, 'Sales');

    await tryUpdate(technician, {departmentId: sales.id});

    expect(await tenant.listRecords('tickets')).toMatchObject([
      {assigneeId: null},
      {assigneeId: technician.id, departmentId: NO_DEPARTMENT},
    ]);
  });

  test.each([
    ['an admin', () => tryUpdate(technician, {name: 'Jo Weber'})],
    [
      'the user',
      () => tenant.runCommand('updateProfile', {name: 'Jo Weber'}, technician),
    ],
  ])('a rename by %s reaches assigneeName', async (_, renameUser) => {
    const {id} = await createTicket(tenant, {assigneeId: technician.id});

    await renameUser();

    expect(await tenant.getRecord('tickets', id)).toMatchObject({
      assigneeName: 'Jo Weber',
    });
  });
});
