import type {Contact, Customer} from '@servitakt/domain';
import {createContact, createCustomer} from '../testing/customerFactories';
import type {TestTenant} from '../testing/TestTenant';
import {CUSTOMER_DETAILS} from './customerDetails';

/** The phone numbers are in Hamburg's range for fiction, 040 66969 000 to 999. */
const CUSTOMERS = [
  {
    name: 'Kanzlei Berger',
    type: 'customer',
    phone: '040 66969 100',
    mailDomain: 'kanzlei-berger.example',
    contacts: [
      {
        name: 'Petra Hansen',
        jobTitle: 'Empfang',
        localPart: 'empfang',
        phone: '040 66969 101',
      },
      {
        name: 'Dr. Thomas Berger',
        jobTitle: 'Partner',
        localPart: 't.berger',
        phone: '040 66969 110',
      },
    ],
  },
  {
    name: 'Autohaus Nord',
    type: 'customer',
    phone: '040 66969 200',
    mailDomain: 'autohaus-nord.example',
    contacts: [
      {
        name: 'Katrin Möller',
        jobTitle: 'Verkaufsleitung',
        localPart: 'verkauf',
        phone: '040 66969 210',
      },
      {
        name: 'Uwe Brandt',
        jobTitle: 'Werkstattmeister',
        localPart: 'werkstatt',
        phone: '040 66969 220',
      },
    ],
  },
  {
    name: 'Spedition Elbe',
    type: 'customer',
    phone: '040 66969 300',
    mailDomain: 'spedition-elbe.example',
    contacts: [
      {
        name: 'Olaf Jansen',
        jobTitle: 'Geschäftsführung',
        localPart: 'o.jansen',
        phone: '040 66969 310',
      },
      {
        name: 'Mira Kowalski',
        jobTitle: 'Disposition',
        localPart: 'disposition',
        phone: '040 66969 320',
      },
    ],
  },
  {
    name: 'Praxis am Markt',
    type: 'customer',
    phone: '040 66969 400',
    mailDomain: 'praxis-am-markt.example',
    contacts: [
      {
        name: 'Dr. Leyla Aydin',
        jobTitle: 'Praxisinhaberin',
        localPart: 'l.aydin',
        phone: '040 66969 410',
      },
      {
        name: 'Nina Schröder',
        jobTitle: 'Anmeldung',
        localPart: 'anmeldung',
        phone: '040 66969 401',
      },
    ],
  },
  {
    name: 'Steuerbüro Lindemann & Partner',
    type: 'customer',
    phone: '040 66969 500',
    mailDomain: 'lindemann-steuer.example',
    contacts: [
      {
        name: 'Birgit Lindemann',
        jobTitle: 'Steuerberaterin',
        localPart: 'b.lindemann',
        phone: '040 66969 510',
      },
    ],
  },
  {
    name: 'Hotel Alsterblick',
    type: 'customer',
    phone: '040 66969 600',
    mailDomain: 'hotel-alsterblick.example',
    contacts: [
      {
        name: 'Felix Wagner',
        jobTitle: 'Rezeption',
        localPart: 'rezeption',
        phone: '040 66969 601',
      },
    ],
  },
  {
    name: 'Tischlerei Voß',
    type: 'customer',
    phone: '040 66969 700',
    mailDomain: 'tischlerei-voss.example',
    contacts: [
      {
        name: 'Henning Voß',
        jobTitle: 'Inhaber',
        localPart: 'buero',
        phone: '040 66969 701',
      },
    ],
  },
  {
    name: 'Hanse IT-Distribution',
    type: 'supplier',
    phone: '040 66969 900',
    mailDomain: 'hanse-distribution.example',
    contacts: [
      {
        name: 'Carsten Reimers',
        jobTitle: 'Vertrieb',
        localPart: 'vertrieb',
        phone: '040 66969 910',
      },
    ],
  },
] as const;

type CustomerName = (typeof CUSTOMERS)[number]['name'];
export type ContactName =
  (typeof CUSTOMERS)[number]['contacts'][number]['name'];

export interface DemoCustomers {
  customers: Record<CustomerName, Customer>;
  contacts: Record<ContactName, Contact>;
}

export async function seedCustomers(
  tenant: TestTenant,
): Promise<DemoCustomers> {
  const seeded = {customers: {}, contacts: {}} as DemoCustomers;
  for (const {contacts, mailDomain, ...fields} of CUSTOMERS) {
    const customer = await createCustomer(tenant, {
      ...fields,
      email: `info@${mailDomain}`,
      mailDomains: [mailDomain],
      ...CUSTOMER_DETAILS[fields.name],
    });
    seeded.customers[fields.name] = customer;
    for (const {name, jobTitle, localPart, phone} of contacts) {
      seeded.contacts[name] = await createContact(tenant, customer.id, {
        name,
        jobTitle,
        phone,
        email: `${localPart}@${mailDomain}`,
      });
    }
  }
  return seeded;
}
