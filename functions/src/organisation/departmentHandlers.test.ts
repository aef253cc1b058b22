import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  addDepartmentUser,
  createDepartment,
  inviteUser,
} from '@servitakt/dev/testing/userFactories';
import {buildFieldUpdate, type Department, type User} from '@servitakt/domain';

let tenant: TestTenant;
let member: User;
let child: Department;

beforeEach(async () => {
  tenant = await TestTenant.create();
  member = await addDepartmentUser(tenant, 'technician');
  child = await createDepartment(tenant, 'Key accounts', member.departmentId);
});

async function getMemberScope() {
  return (await tenant.getRecord('users', member.id)).visibleDepartmentIds;
}

function moveDepartment(department: Department, parentId: string | null) {
  return tenant.tryCommand(
    'updateDepartment',
    buildFieldUpdate(department, {parentId}),
  );
}

test("a new sub-department enters the scope of its parent's members", async () => {
  expect(await getMemberScope()).toContain(child.id);
});

test('a department that moves away leaves their scope', async () => {
  await moveDepartment(child, null);

  expect(await getMemberScope()).not.toContain(child.id);
});

test('a deleted department leaves their scope', async () => {
  await tenant.runCommand('deleteDepartment', {id: child.id});

  expect(await getMemberScope()).not.toContain(child.id);
});

test('a department cannot move below its descendant', async () => {
  const parent = await tenant.getRecord('departments', child.parentId!);

  expect(await moveDepartment(parent, child.id)).toMatchObject({
    failure: {rule: 'departmentCycle'},
  });
});

test('the parent must exist', async () => {
  expect(await moveDepartment(child, 'missing')).toMatchObject({
    failure: {kind: 'notFound'},
  });
});

test.each([
  [
    'a sub-department',
    'departmentHasChildren',
    () => createDepartment(tenant, 'North', child.id),
  ],
  [
    'a user',
    'departmentHasUsers',
    () => tenant.addUser('technician', {departmentId: child.id}),
  ],
  [
    'an invitation',
    'departmentHasUsers',
    () => inviteUser(tenant, {departmentId: child.id}),
  ],
  [
    'a customer',
    'departmentHasCustomers',
    () => createCustomer(tenant, {departmentId: child.id}),
  ],
])('a department with %s cannot be deleted', async (_, rule, addReference) => {
  await addReference();

  expect(
    await tenant.tryCommand('deleteDepartment', {id: child.id}),
  ).toMatchObject({failure: {rule}});
});
