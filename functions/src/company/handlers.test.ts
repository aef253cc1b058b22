import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  buildFieldUpdate,
  isHoliday,
  type CommandResult,
  type Tenant,
} from '@servitakt/domain';

const CHRISTMAS_EVE = {
  name: 'Christmas Eve',
  day: '2026-12-24',
  isYearly: true,
};

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});

function getCompany(): Promise<Tenant> {
  return tenant.getRecord('tenants', tenant.id);
}

async function updateCompany(values: Partial<Tenant>): Promise<CommandResult> {
  return tenant.tryCommand(
    'updateCompany',
    buildFieldUpdate(await getCompany(), values),
  );
}

test('updateCompany normalises the VAT id', async () => {
  await updateCompany({vatId: 'de 123 456 789'});

  expect((await getCompany()).vatId).toBe('DE123456789');
});

test.each<Partial<Tenant>>([
  {vatId: 'DE123'},
  {taxNumber: '22/815'},
  {postalCode: '2045'},
  {name: ' '},
  {plan: 'premium'},
])('updateCompany rejects %j', async values => {
  expect(await updateCompany(values)).toMatchObject({
    failure: {kind: 'invalidInput'},
  });
});

test('addCustomHoliday makes the day a holiday', async () => {
  await tenant.runCommand('addCustomHoliday', CHRISTMAS_EVE);

  expect(isHoliday(CHRISTMAS_EVE.day, await getCompany())).toBe(true);
});

test('addCustomHoliday rejects a day that a yearly holiday covers', async () => {
  await tenant.runCommand('addCustomHoliday', CHRISTMAS_EVE);

  expect(
    await tenant.tryCommand('addCustomHoliday', {
      ...CHRISTMAS_EVE,
      day: '2027-12-24',
    }),
  ).toMatchObject({failure: {rule: 'holidayExists'}});
});

test('removeCustomHoliday makes the day a workday', async () => {
  await tenant.runCommand('addCustomHoliday', CHRISTMAS_EVE);

  await tenant.runCommand('removeCustomHoliday', {day: CHRISTMAS_EVE.day});

  expect(isHoliday(CHRISTMAS_EVE.day, await getCompany())).toBe(false);
});

test('setPublicHolidayObserved excludes a public holiday', async () => {
  await tenant.runCommand('setPublicHolidayObserved', {
    holiday: 'REFORMATIONSTAG',
    isObserved: false,
  });

  expect(isHoliday('2026-10-31', await getCompany())).toBe(false);
});
