import {
  assertRule,
  assertValidTree,
  buildQuery,
  organisationQueries,
  type Department,
} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';
import type {RecordTransaction} from '../records/RecordTransaction';
import {listDepartments, listStaff} from './readOrganisation';
import {refreshUserScope} from './userAccess';

/** Lists do not see buffered writes, so a handler builds the new tree from the unchanged departments. */
async function listOtherDepartments(
  records: RecordTransaction,
  departmentId: string,
): Promise<Department[]> {
  const departments = await listDepartments(records);
  return departments.filter(({id}) => id !== departmentId);
}

async function applyTree(
  records: RecordTransaction,
  departments: Department[],
): Promise<void> {
  assertValidTree(departments);
  for (const user of await listStaff(records))
    await refreshUserScope(records, user, departments);
}

async function applyDepartment(
  records: RecordTransaction,
  department: Department,
): Promise<void> {
  if (department.parentId)
    await records.get('departments', department.parentId);
  const others = await listOtherDepartments(records, department.id);
  await applyTree(records, [...others, department]);
}

const createDepartment: CommandHandler<'createDepartment'> = (
  {records},
  payload,
) => applyDepartment(records, records.create('departments', payload));

const updateDepartment: CommandHandler<'updateDepartment'> = async (
  context,
  update,
) => {
  const {records} = context;
  const department = await records.get('departments', update.id);
  const changes = context.mergeUpdate(department, update);
  await applyDepartment(
    records,
    records.update('departments', department, changes),
  );
};

const deleteDepartment: CommandHandler<'deleteDepartment'> = async (
  {records},
  {id},
) => {
  const firstMember = {equals: {departmentId: id}, pageSize: 1};
  const [department, others, users, invitations, customers] = await Promise.all(
    [
      records.get('departments', id),
      listOtherDepartments(records, id),
      records.listPage(
        buildQuery(organisationQueries.usersByDepartment, firstMember),
      ),
      records.listPage(
        buildQuery(organisationQueries.invitationMatches, firstMember),
      ),
      records.listPage(
        buildQuery(organisationQueries.customersByDepartment, firstMember),
      ),
    ],
  );
  assertRule(
    'departmentHasChildren',
    others.every(({parentId}) => parentId !== id),
  );
  assertRule('departmentHasUsers', users.length + invitations.length === 0);
  assertRule('departmentHasCustomers', customers.length === 0);
  records.delete('departments', department);
  await applyTree(records, others);
};

export const departmentHandlers = {
  createDepartment,
  updateDepartment,
  deleteDepartment,
};
