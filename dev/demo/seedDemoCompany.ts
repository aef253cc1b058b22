import {connectMailbox} from '../mail/connectMailbox';
import {seedCompany} from './company';
import {seedCustomers} from './customers';
import {DemoClock} from './DemoClock';
import {
  getDemoLogins,
  getDemoMailboxAddress,
  getDemoPortalLogin,
  type DemoLogin,
  type StaffKey,
} from './logins';
import {seedInvitation, seedOrganisation} from './organisation';
import {markOlderNotificationsRead} from './notifications';
import {completeMailSetup, seedReplyTexts} from './mail';
import {seedSlaPolicy} from './serviceLevels';
import {seedPortal} from './portal';
import {seedTickets} from './tickets';
import {seedTriage} from './triage';

export interface DemoCompany {
  tenantId: string;
  logins: Record<StaffKey, DemoLogin>;
  portalLogin: DemoLogin;
  mailboxAddress: string;
}

/**
 * Creates the demo company through the real commands and the real mail intake.
 * Each call on one emulator needs its own `addressSuffix`, such as `-dark`.
 * No job timer may run meanwhile, because it would import the mail with today's date.
 */
export async function seedDemoCompany(
  addressSuffix = '',
): Promise<DemoCompany> {
  const logins = getDemoLogins(addressSuffix);
  const portalLogin = getDemoPortalLogin(addressSuffix);
  const mailboxAddress = getDemoMailboxAddress(addressSuffix);
  const clock = new DemoClock();
  clock.setTime({weekdaysAgo: 11, hour: 9, minute: 0});

  const {tenant, staff} = await seedOrganisation(clock, logins);
  await seedCompany(tenant);
  await seedSlaPolicy(tenant);
  const customers = await seedCustomers(tenant);
  const mailbox = await connectMailbox(tenant, {address: mailboxAddress});
  await seedReplyTexts(tenant, staff);
  await seedTickets({tenant, clock, staff, mailbox, ...customers});
  await seedTriage(tenant, staff);
  await seedPortal({tenant, clock, staff, mailbox, ...customers}, portalLogin);
  await seedInvitation(tenant, addressSuffix);
  await markOlderNotificationsRead(tenant);
  await completeMailSetup(tenant, mailbox);
  return {tenantId: tenant.id, logins, portalLogin, mailboxAddress};
}
