import {
  assertRule,
  getYear,
  listCustomHolidays,
  MAX_CUSTOM_HOLIDAY_COUNT,
} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';

const updateCompany: CommandHandler<'updateCompany'> = (context, update) => {
  const {records, tenant} = context;
  records.update('tenants', tenant, context.mergeUpdate(tenant, update));
  return Promise.resolve();
};

const addCustomHoliday: CommandHandler<'addCustomHoliday'> = (
  {records, tenant},
  holiday,
) => {
  const {customHolidays} = tenant;
  assertRule(
    'tooManyHolidays',
    customHolidays.length < MAX_CUSTOM_HOLIDAY_COUNT,
  );
  assertRule(
    'holidayExists',
    !listCustomHolidays(getYear(holiday.day), customHolidays).some(
      ({day}) => day === holiday.day,
    ),
  );
  records.update('tenants', tenant, {
    customHolidays: [...customHolidays, holiday],
  });
  return Promise.resolve();
};

const removeCustomHoliday: CommandHandler<'removeCustomHoliday'> = (
  {records, tenant},
  {day},
) => {
  records.update('tenants', tenant, {
    customHolidays: tenant.customHolidays.filter(other => other.day !== day),
  });
  return Promise.resolve();
};

const setPublicHolidayObserved: CommandHandler<'setPublicHolidayObserved'> = (
  {records, tenant},
  {holiday, isObserved},
) => {
  const excludedHolidays = new Set(tenant.excludedHolidays);
  if (isObserved) excludedHolidays.delete(holiday);
  else excludedHolidays.add(holiday);
  records.update('tenants', tenant, {excludedHolidays: [...excludedHolidays]});
  return Promise.resolve();
};

export const companyHandlers = {
  updateCompany,
  addCustomHoliday,
  removeCustomHoliday,
  setPublicHolidayObserved,
};
