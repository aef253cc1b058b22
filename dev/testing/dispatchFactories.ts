import {randomUUID} from 'node:crypto';
import type {User} from '@servitakt/domain';
import type {TestTenant} from './TestTenant';

/** Adds the category "Network", which requires the skill `network` and matches "VPN" in a mail. Returns its id. */
export async function createNetworkCategory(
  tenant: TestTenant,
): Promise<string> {
  const id = randomUUID();
  await tenant.runCommand('createTicketCategory', {
    id,
    name: 'Network',
    skills: ['network'],
    keywords: ['VPN'],
  });
  return id;
}

export function addNetworkTechnician(
  tenant: TestTenant,
  name: string,
): Promise<User> {
  return tenant.addUser('technician', {name, skills: ['network']});
}
