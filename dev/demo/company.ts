import {randomUUID} from 'node:crypto';
import {
  buildFieldUpdate,
  getCalendarDay,
  getYear,
  type CategoryFields,
} from '@servitakt/domain';
import type {TestTenant} from '../testing/TestTenant';

const CATEGORIES: CategoryFields[] = [
  {
    name: 'Netzwerk',
    skills: ['Netzwerk'],
    keywords: ['VPN', 'WLAN', 'Firewall', 'Switch', 'Internet'],
  },
  {
    name: 'Microsoft 365',
    skills: ['Microsoft 365'],
    keywords: ['Outlook', 'Exchange', 'Teams', 'Postfach', 'SharePoint'],
  },
  {
    name: 'Server und Backup',
    skills: ['Server'],
    keywords: ['Server', 'Backup', 'Sicherung', 'NAS'],
  },
  {
    name: 'Arbeitsplatz',
    skills: ['Arbeitsplatz'],
    keywords: ['Drucker', 'Scanner', 'Notebook', 'Monitor'],
  },
];

/** Runs before the tickets are seeded, so that their mail is categorised. */
export async function seedCompany(tenant: TestTenant): Promise<void> {
  await tenant.runCommand(
    'updateCompany',
    buildFieldUpdate(await tenant.getRecord('tenants', tenant.id), {
      street: 'Am Sandtorkai 41',
      postalCode: '20457',
      city: 'Hamburg',
      vatId: 'DE123456789',
      taxNumber: '22/815/08150',
      email: 'info@systemhaus.example',
      phone: '040 66969-100',
    }),
  );
  const year = getYear(getCalendarDay(tenant.dependencies.getNow()));
  for (const holiday of [
    {name: 'Heiligabend', day: `${year}-12-24`},
    {name: 'Silvester', day: `${year}-12-31`},
  ]) {
    await tenant.runCommand('addCustomHoliday', {...holiday, isYearly: true});
  }
  for (const category of CATEGORIES) {
    await tenant.runCommand('createTicketCategory', {
      ...category,
      id: randomUUID(),
    });
  }
}
