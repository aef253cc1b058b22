import {buildFieldUpdate, type User} from '@servitakt/domain';
import {grantResellerRole} from '@servitakt/functions/src/organisation/grantResellerRole';
import {createDevDependencies} from '../functions/createDevDependencies';
import {TestTenant} from '../testing/TestTenant';
import {createDepartment, inviteUser} from '../testing/userFactories';
import type {DemoClock} from './DemoClock';
import {getDemoAddress, type DemoLogin, type StaffKey} from './logins';

export type DemoStaff = Record<StaffKey, User>;

export async function createAuthUser({
  email,
  password,
}: DemoLogin): Promise<string> {
  const {uid} = await createDevDependencies().auth.createUser({
    email,
    password,
  });
  return uid;
}

/** Creates the tenant on the Premium plan, because a trial of its age would have expired. */
export async function seedOrganisation(
  clock: DemoClock,
  logins: Record<StaffKey, DemoLogin>,
): Promise<{tenant: TestTenant; staff: DemoStaff}> {
  const tenant = await TestTenant.create({
    companyName: 'Petersen IT-Systemhaus GmbH',
    language: 'de',
    admin: {...logins.admin, id: await createAuthUser(logins.admin)},
    dependencies: {getNow: clock.getNow},
  });
  await tenant.changeRecords(async records =>
    records.update('tenants', await records.get('tenants', tenant.id), {
      plan: 'premium',
    }),
  );

  const service = await createDepartment(tenant, 'Service');
  const infrastructure = await createDepartment(
    tenant,
    'Infrastruktur',
    service.id,
  );
  const workplace = await createDepartment(tenant, 'Arbeitsplatz', service.id);
  await createDepartment(tenant, 'Vertrieb');

  async function addStaff(
    login: DemoLogin,
    fields: Partial<
      Pick<User, 'departmentId' | 'skills' | 'weeklyCapacityH'>
    > = {},
  ): Promise<User> {
    const {role, name, email} = login;
    const user = await tenant.addUser(role, {
      id: await createAuthUser(login),
      name,
      email,
    });
    await tenant.runCommand('updateUser', buildFieldUpdate(user, fields));
    return tenant.getRecord('users', user.id);
  }
  const staff = {
    admin: tenant.admin,
    dispatcher: await addStaff(logins.dispatcher, {departmentId: service.id}),
    manager: await addStaff(logins.manager),
    technician: await addStaff(logins.technician, {
      departmentId: infrastructure.id,
      skills: ['Netzwerk', 'Server'],
    }),
    secondTechnician: await addStaff(logins.secondTechnician, {
      departmentId: workplace.id,
      skills: ['Microsoft 365', 'Arbeitsplatz', 'Drucker'],
      weeklyCapacityH: 38.5,
    }),
    reseller: await grantResellerRole(
      tenant.dependencies,
      await addStaff({...logins.reseller, role: 'admin'}),
    ),
  };
  return {tenant, staff};
}

export async function seedInvitation(
  tenant: TestTenant,
  addressSuffix: string,
): Promise<void> {
  await inviteUser(tenant, {
    name: 'Lena Hoffmann',
    email: getDemoAddress('lena.hoffmann', addressSuffix),
  });
}
