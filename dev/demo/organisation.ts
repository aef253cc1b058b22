import type {User} from '@servitakt/domain';
import {createDevDependencies} from '../functions/createDevDependencies';
import {TestTenant} from '../testing/TestTenant';
import type {DemoClock} from './DemoClock';
import type {DemoLogin, StaffKey} from './logins';

export type DemoStaff = Record<StaffKey, User>;

async function createAuthUser({email, password}: DemoLogin): Promise<string> {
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

  async function addStaff(
    login: DemoLogin,
    skills: string[] = [],
  ): Promise<User> {
    const {role, name, email} = login;
    return tenant.addUser(role, {
      id: await createAuthUser(login),
      name,
      email,
      skills,
    });
  }
  const staff = {
    admin: tenant.admin,
    dispatcher: await addStaff(logins.dispatcher),
    manager: await addStaff(logins.manager),
    technician: await addStaff(logins.technician, ['Netzwerk', 'Server']),
    secondTechnician: await addStaff(logins.secondTechnician, [
      'Microsoft 365',
      'Arbeitsplatz',
      'Drucker',
    ]),
  };
  return {tenant, staff};
}
