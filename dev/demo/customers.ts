import type {Contact, Customer} from '@servitakt/domain';
import {createContact, createCustomer} from '../testing/customerFactories';
import type {TestTenant} from '../testing/TestTenant';

/** The phone numbers are in Hamburg's range for fiction, 040 66969 000 to 999. */
const CUSTOMERS = [
  {
    name: 'Kanzlei Berger',
    type: 'customer',
    phone: '040 66969 100',
    mailDomain: 'kanzlei-berger.example',
    contacts: [
      {name: 'Petra Hansen', localPart: 'empfang', phone: '040 66969 101'},
      {
        name: 'Dr. Thomas Berger',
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
      {name: 'Katrin Möller', localPart: 'verkauf', phone: '040 66969 210'},
      {name: 'Uwe Brandt', localPart: 'werkstatt', phone: '040 66969 220'},
    ],
  },
  {
    name: 'Spedition Elbe',
    type: 'customer',
    phone: '040 66969 300',
    mailDomain: 'spedition-elbe.example',
    contacts: [
      {name: 'Olaf Jansen', localPart: 'o.jansen', phone: '040 66969 310'},
      {name: 'Mira Kowalski', localPart: 'disposition', phone: '040 66969 320'},
    ],
  },
  {
    name: 'Praxis am Markt',
    type: 'customer',
    phone: '040 66969 400',
    mailDomain: 'praxis-am-markt.example',
    contacts: [
      {name: 'Dr. Leyla Aydin', localPart: 'l.aydin', phone: '040 66969 410'},
      {name: 'Nina Schröder', localPart: 'anmeldung', phone: '040 66969 401'},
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
      {name: 'Felix Wagner', localPart: 'rezeption', phone: '040 66969 601'},
    ],
  },
  {
    name: 'Tischlerei Voß',
    type: 'customer',
    phone: '040 66969 700',
    mailDomain: 'tischlerei-voss.example',
    contacts: [
      {name: 'Henning Voß', localPart: 'buero', phone: '040 66969 701'},
    ],
  },
  {
    name: 'Hanse IT-Distribution',
    type: 'supplier',
    phone: '040 66969 900',
    mailDomain: 'hanse-distribution.example',
    contacts: [
      {name: 'Carsten Reimers', localPart: 'vertrieb', phone: '040 66969 910'},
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
      mailDomains: [mailDomain],
    });
    seeded.customers[fields.name] = customer;
    for (const {name, localPart, phone} of contacts) {
      seeded.contacts[name] = await createContact(tenant, customer.id, {
        name,
        phone,
        email: `${localPart}@${mailDomain}`,
      });
    }
  }
  return seeded;
}
