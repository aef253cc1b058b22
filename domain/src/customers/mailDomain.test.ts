import {mailDomainSchema} from './mailDomain';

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

test.each(['gmail.com', 'T-Online.de', 'anna@gmx.de', 'www.web.de'])(
  'mailDomainSchema rejects the free-mail domain in %s',
  input => {
    expect(mailDomainSchema.safeParse(input).error?.issues).toMatchObject([
      {params: {isFreeMailDomain: true}},
    ]);
  },
);
