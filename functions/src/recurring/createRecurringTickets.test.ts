import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {createRecurringTicket} from '@servitakt/dev/testing/taskFactories';
import {TestClock} from '@servitakt/dev/testing/TestClock';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {setTrialEnd} from '@servitakt/dev/testing/trialFactories';
import {
  addDays,
  buildFieldUpdate,
  DAY_MS,
  getCalendarDay,
  getMorningInstant,
  MINUTE_MS,
} from '@servitakt/domain';
import {
  createRecurringTickets,
  processTemplate,
} from './createRecurringTickets';

let clock: TestClock;
let tenant: TestTenant;

beforeEach(async () => {
  clock = new TestClock();
  const tomorrow = addDays(getCalendarDay(clock.getNow()), 1);
  clock.advance(getMorningInstant(tomorrow) + MINUTE_MS - clock.getNow());
  tenant = await TestTenant.create({dependencies: {getNow: clock.getNow}});
  await setTrialEnd(tenant, clock.getNow() + 60 * DAY_MS);
});

async function setPaused(templateId: string, isPaused: boolean) {
  const template = await tenant.getRecord('recurringTickets', templateId);
  await tenant.runCommand(
    'updateRecurringTicket',
    buildFieldUpdate(template, {isPaused}),
  );
}

test('the job creates a ticket with the fields and the checklist of the template', async () => {
  const customer = await createCustomer(tenant);
  const fields = {
    customerId: customer.id,
    assigneeId: tenant.admin.id,
    priority: 'high',
  } as const;
  await createRecurringTicket(tenant, {...fields, checklist: ['Restore']});

  await createRecurringTickets(tenant.dependencies);

  const tickets = await tenant.listRecords('tickets');
  expect(tickets).toMatchObject([{...fields, number: 1, source: 'recurring'}]);
  expect(await tenant.listRecords('checklistItems')).toMatchObject([
    {text: 'Restore', ticketId: tickets[0]?.id, customerId: customer.id},
  ]);
});

test('overlapping runs create one ticket', async () => {
  const template = await createRecurringTicket(tenant);

  await Promise.all([
    processTemplate(tenant.dependencies, template),
    processTemplate(tenant.dependencies, template),
  ]);

  expect(await tenant.listRecords('tickets')).toHaveLength(1);
});

test('a late run creates each missed occurrence', async () => {
  const template = await createRecurringTicket(tenant);
  clock.advance(15 * DAY_MS);

  await processTemplate(tenant.dependencies, template);

  expect(await tenant.listRecords('tickets')).toHaveLength(3);
});

test('resuming on the day of an occurrence does not repeat it', async () => {
  const template = await createRecurringTicket(tenant);
  await processTemplate(tenant.dependencies, template);
  await setPaused(template.id, true);
  await setPaused(template.id, false);

  await processTemplate(tenant.dependencies, template);

  expect(await tenant.listRecords('tickets')).toHaveLength(1);
});

test('occurrences during a pause are not created after resuming', async () => {
  const template = await createRecurringTicket(tenant, {isPaused: true});
  clock.advance(10 * DAY_MS);
  await setPaused(template.id, false);

  await processTemplate(tenant.dependencies, template);

  expect(await tenant.listRecords('tickets')).toEqual([]);
});

test('a read-only tenant skips the occurrence', async () => {
  const template = await createRecurringTicket(tenant);
  await setTrialEnd(tenant, clock.getNow());

  await processTemplate(tenant.dependencies, template);

  expect(await tenant.listRecords('tickets')).toEqual([]);
  expect(await tenant.getRecord('recurringTickets', template.id)).toMatchObject(
    {nextDay: addDays(template.startDay, 7)},
  );
});
