import {mailDomainSchema} from './customer';

test.each([
  ['kanzlei.example', 'kanzlei.example'],
  [' Kanzlei.EXAMPLE ', 'kanzlei.example'],
  ['@kanzlei.example', 'kanzlei.example'],
  ['anna@mail.kanzlei.example', 'mail.kanzlei.example'],
  ['www.kanzlei.example', 'kanzlei.example'],
  ['https://www.kanzlei.example/kontakt', 'kanzlei.example'],
  ['müller-bau.example', 'müller-bau.example'],
])('mailDomainSchema reads %s as %s', (input, expectedDomain) => {
  expect(mailDomainSchema.parse(input)).toBe(expectedDomain);
});

test.each(['', '@', 'kanzlei', 'kanzlei..example', 'kanzlei berger.example'])(
  'mailDomainSchema rejects %j',
  input => {
    expect(mailDomainSchema.safeParse(input).success).toBe(false);
  },
);
