import {customerFieldsSchema} from './customer';

const {vatId: vatIdSchema} = customerFieldsSchema.shape;

test.each([
  ['de 123 456 789', 'DE123456789'],
  ['ATU12345678', 'ATU12345678'],
  ['CHE-123.456.789', 'CHE123456789'],
  [' ', null],
])('the VAT id %j is stored as %j', (input, expectedVatId) => {
  expect(vatIdSchema.parse(input)).toBe(expectedVatId);
});

test.each(['DE12345678', '123456789', 'unknown'])(
  'the VAT id %j is rejected',
  input => {
    expect(vatIdSchema.safeParse(input).success).toBe(false);
  },
);
