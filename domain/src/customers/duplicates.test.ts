import {BLANK_CONTACT_FIELDS, type ContactFields} from './contact';
import {BLANK_CUSTOMER_FIELDS, type CustomerFields} from './customer';
import {isLikelySameContact, isLikelySameCustomer} from './duplicates';

test.each<[Partial<CustomerFields>, Partial<CustomerFields>, boolean]>([
  [{name: 'Müller Bau'}, {name: 'Mueller-Bau GmbH & Co. KG'}, true],
  [{name: 'Berger AG'}, {name: 'Berger GmbH'}, true],
  [{name: 'Kanzlei Berger'}, {name: 'Kanzlei Berger Hamburg'}, true],
  [{name: 'Kanzlei Berger'}, {name: 'Kanzlei Schmidt'}, false],
  [{name: 'Kanzlei'}, {name: 'Kanzlei Berger'}, false],
  [{name: 'GmbH'}, {name: 'AG'}, false],
  [{vatId: 'DE123456789'}, {vatId: 'DE123456789'}, true],
  [{mailDomains: ['a.example']}, {mailDomains: ['a.example']}, true],
])('isLikelySameCustomer(%j, %j) is %s', (left, right, expected) => {
  expect(
    isLikelySameCustomer(
      {...BLANK_CUSTOMER_FIELDS, ...left},
      {...BLANK_CUSTOMER_FIELDS, ...right},
    ),
  ).toBe(expected);
});

test.each<[Partial<ContactFields>, Partial<ContactFields>, boolean]>([
  [{name: 'Dr. Thomas Berger'}, {name: 'Berger, Thomas'}, true],
  [{name: 'Thomas Berger'}, {name: 'Anna Berger'}, false],
  [{email: 'anna@a.example'}, {email: 'anna@a.example'}, true],
  [{mobilePhone: '+49 (0)171 39200'}, {mobilePhone: '0171/39200'}, true],
  [{phone: '040 66969 100'}, {phone: '040 66969 100'}, false],
])('isLikelySameContact(%j, %j) is %s', (left, right, expected) => {
  expect(
    isLikelySameContact(
      {...BLANK_CONTACT_FIELDS, ...left},
      {...BLANK_CONTACT_FIELDS, ...right},
    ),
  ).toBe(expected);
});
