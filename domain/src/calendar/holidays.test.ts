import type {GermanState} from '../tenants/tenant';
import {isHoliday, listCustomHolidays, listPublicHolidays} from './holidays';

type Tenant = Parameters<typeof isHoliday>[1];

function buildTenant(fields: Partial<Tenant>): Tenant {
  return {state: 'HH', customHolidays: [], excludedHolidays: [], ...fields};
}

test.each<[string, GermanState | null, boolean]>([
  ['2025-10-03', 'NW', true],
  ['2025-11-19', 'SN', true],
  ['2025-11-19', 'BY', false],
  ['2026-06-04', 'NW', true],
  ['2026-06-04', 'NI', false],
  ['2027-03-08', 'BE', true],
  ['2024-03-08', 'MV', true],
  ['2027-03-08', 'BB', false],
  ['2027-09-20', 'TH', true],
  ['2027-09-20', 'HE', false],
  ['2026-01-06', 'BW', true],
  ['2026-04-03', 'SH', true],
  ['2026-04-06', 'SH', true],
  ['2025-10-31', 'ST', true],
  ['2025-08-15', 'SL', true],
  ['2025-05-08', 'BE', true],
  ['2026-05-08', 'BE', false],
  ['2026-12-24', 'HE', false],
  ['2026-10-03', null, true],
  ['2026-10-31', null, false],
])('isHoliday(%s) in state %s is %s', (day, state, expected) => {
  expect(isHoliday(day, buildTenant({state}))).toBe(expected);
});

test('there are nine nationwide holidays', () => {
  expect(listPublicHolidays(2027, null)).toHaveLength(9);
});

test("the user's state overrides the tenant's", () => {
  expect(isHoliday('2026-06-04', buildTenant({state: 'HH'}), 'NW')).toBe(true);
});

describe('an excluded holiday', () => {
  const tenant = buildTenant({
    state: 'BY',
    excludedHolidays: ['MARIAHIMMELFAHRT'],
  });

  test("is a workday in the tenant's state", () => {
    expect(isHoliday('2025-08-15', tenant)).toBe(false);
  });

  test('stays a holiday for a user in another state', () => {
    expect(isHoliday('2025-08-15', tenant, 'SL')).toBe(true);
  });
});

test.each([
  ['2026-12-24', false, true],
  ['2027-12-24', false, false],
  ['2027-12-24', true, true],
  ['2025-12-24', true, false],
])(
  'with a custom holiday on 2026-12-24, isHoliday(%s) for isYearly=%s is %s',
  (day, isYearly, expected) => {
    const tenant = buildTenant({
      customHolidays: [{name: 'Christmas Eve', day: '2026-12-24', isYearly}],
    });

    expect(isHoliday(day, tenant)).toBe(expected);
  },
);

test('a yearly holiday on 29 February is omitted in a common year', () => {
  const holiday = {name: 'Anniversary', day: '2024-02-29', isYearly: true};

  expect(listCustomHolidays(2025, [holiday])).toEqual([]);
});
