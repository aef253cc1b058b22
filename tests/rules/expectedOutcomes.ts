import {canSeeDepartment, hasPermission} from '@servitakt/domain';
import {CUSTOMER_ID, DEPARTMENT_ID, type Actor} from './actors';
import type {Access} from './row';

/** `filtered` is a permitted list that does not contain the document. */
export type Outcome = 'allowed' | 'denied' | 'filtered';

export type Outcomes = Record<
  'get' | 'scopedList' | 'unscopedList' | 'create' | 'update' | 'delete',
  Outcome
>;

function getOutcome(isAllowed: boolean | undefined): Outcome {
  return isAllowed ? 'allowed' : 'denied';
}

function canReadCollection({readableBy}: Access, {user, isMember}: Actor) {
  if (!isMember || readableBy === 'server') return false;
  if (readableBy === 'accessPortal' && user.customerId === null) return false;
  return readableBy === 'owner' || hasPermission(user.role, readableBy);
}

export function getExpectedOutcomes(access: Access, actor: Actor): Outcomes {
  const {user, isMember, ownerId} = actor;
  const isOwner = ownerId === user.id;
  const isPersonal = access.readableBy === 'owner';
  const needsScopeFilter =
    isPersonal ||
    access.isCustomerScoped === true ||
    ((access.isDepartmentScoped ?? access.hasPortalUsers) &&
      user.visibleDepartmentIds !== null);
  const isInScope =
    (!isPersonal || isOwner) &&
    (!access.isCustomerScoped || user.customerId === CUSTOMER_ID) &&
    (!access.isDepartmentScoped || canSeeDepartment(user, DEPARTMENT_ID));

  const canRead = canReadCollection(access, actor);
  // A top-level collection spans tenants, so no client lists it.
  const canList = canRead && !access.isTopLevel;
  const canWrite = isMember && isOwner && access.isOwnerWritable;
  const canUpdate =
    isMember && isOwner && (access.isOwnerWritable ?? access.isOwnerUpdatable);
  return {
    get: getOutcome(canRead && isInScope),
    scopedList: canList && !isInScope ? 'filtered' : getOutcome(canList),
    unscopedList: getOutcome(canList && !needsScopeFilter),
    create: getOutcome(canWrite),
    update: getOutcome(canUpdate),
    delete: 'denied',
  };
}
