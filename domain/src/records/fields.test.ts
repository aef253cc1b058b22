import {allowBlank, emailSchema, idSchema, phoneSchema} from './fields';

describe('phoneSchema', () => {
  test.each([
    '040 66969123',
    '040/669 69-123',
    '(040) 66969–123',
    '+49 (0) 40 66969.123',
    '(+49) 40 66969123',
    '0049\u00a040\u00a066969\u2011123',
    '110',
  ])('accepts %s', phone => {
    expect(phoneSchema.parse(phone)).toBe(phone);
  });

  test('removes the direction marks of a number copied from the phone book', () => {
    expect(phoneSchema.parse('\u202a+49 40 66969123\u202c')).toBe(
      '+49 40 66969123',
    );
  });

  test.each(['12', '+', '---', 'Zentrale', '040+123'])('rejects %s', phone => {
    expect(phoneSchema.safeParse(phone).success).toBe(false);
  });
});

describe('emailSchema', () => {
  test.each([
    [' Anna.Berger@Kanzlei.example ', 'anna.berger@kanzlei.example'],
    ["o'brien+it@mail.kanzlei.example", "o'brien+it@mail.kanzlei.example"],
    ['info@Müller-Bau.example', 'info@müller-bau.example'],
    ['info@xn--mller-kva.example', 'info@xn--mller-kva.example'],
  ])('reads %s as %s', (input, expectedEmail) => {
    expect(emailSchema.parse(input)).toBe(expectedEmail);
  });

  test.each([
    'anna',
    'anna@kanzlei',
    'anna@kanzlei,example',
    'anna berger@kanzlei.example',
    'anna..berger@kanzlei.example',
    '.anna@kanzlei.example',
    'anna@@kanzlei.example',
  ])('rejects %s', input => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });
});

describe('allowBlank', () => {
  test.each(['', '  ', null])('reads %j as null', input => {
    expect(allowBlank(emailSchema).parse(input)).toBeNull();
  });

  test('validates any other input', () => {
    expect(allowBlank(emailSchema).safeParse('anna').success).toBe(false);
  });
});

test.each(['', 'a/b', '..', '__name__', 'a'.repeat(129)])(
  'idSchema rejects %j',
  id => {
    expect(idSchema.safeParse(id).success).toBe(false);
  },
);
