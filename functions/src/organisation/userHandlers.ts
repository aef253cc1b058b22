import {
  assertRule,
  ASSIGNABLE_ROLES,
  FailureError,
  isAssignable,
  isLastAdmin,
  NO_DEPARTMENT,
  type Role,
  type User,
} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';
import {startLongJob} from '../jobs/longJobs';
import type {RecordTransaction} from '../records/RecordTransaction';
import {listDepartments, listStaff} from './readOrganisation';
import {refreshUserScope, revokeSessions} from './userAccess';

/** A portal user counts as missing: their access is managed through their contact. */
async function getStaffUser(
  records: RecordTransaction,
  id: string,
): Promise<User> {
  const user = await records.get('users', id);
  if (user.role === 'portal') throw new FailureError({kind: 'notFound'});
  return user;
}

async function assertNotLastAdmin(
  records: RecordTransaction,
  user: User,
): Promise<void> {
  assertRule('lastAdmin', !isLastAdmin(user, await listStaff(records)));
}

async function assertRoleChangeAllowed(
  records: RecordTransaction,
  user: User,
  nextRole: Role,
): Promise<void> {
  assertRule(
    'roleNotAssignable',
    [user.role, nextRole].every(role => ASSIGNABLE_ROLES.includes(role)),
  );
  await assertNotLastAdmin(records, user);
}

const updateUser: CommandHandler<'updateUser'> = async (context, update) => {
  const {records} = context;
  const before = await records.get('users', update.id);
  const changes = context.mergeUpdate(before, update);
  if (changes.departmentId)
    await records.get('departments', changes.departmentId);
  if (changes.role) {
    await assertRoleChangeAllowed(records, before, changes.role);
    revokeSessions(records, before);
  }
  const after = records.update('users', before, changes);
  if (changes.name)
    await startLongJob(records, 'refreshAssigneeName', after.id);
  await refreshUserScope(records, after, await listDepartments(records));
};

const deactivateUser: CommandHandler<'deactivateUser'> = async (
  {records},
  {id, successorId},
) => {
  const user = await getStaffUser(records, id);
  await assertNotLastAdmin(records, user);
  if (successorId) {
    const successor = await records.get('users', successorId);
    assertRule(
      'assigneeUnavailable',
      successorId !== id && isAssignable(successor, NO_DEPARTMENT),
    );
  }
  revokeSessions(records, user);
  records.update('users', user, {active: false, successorId});
  await startLongJob(records, 'reassignTickets', id);
};

const reactivateUser: CommandHandler<'reactivateUser'> = async (
  {records},
  {id},
) => {
  const user = await getStaffUser(records, id);
  records.update('users', user, {active: true, successorId: null});
};

const revokeUserSessions: CommandHandler<'revokeUserSessions'> = async (
  {records},
  {id},
) => {
  revokeSessions(records, await records.get('users', id));
};

const updateProfile: CommandHandler<'updateProfile'> = async (
  {records, caller},
  {name},
) => {
  if (name === caller.name) return;
  records.update('users', caller, {name});
  await startLongJob(records, 'refreshAssigneeName', caller.id);
};

const revokeOwnSessions: CommandHandler<'revokeOwnSessions'> = ({
  records,
  caller,
}) => {
  revokeSessions(records, caller);
  return Promise.resolve();
};

export const userHandlers = {
  updateUser,
  deactivateUser,
  reactivateUser,
  revokeUserSessions,
  updateProfile,
  revokeOwnSessions,
};
