import {TestClock} from '@servitakt/dev/testing/TestClock';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {
  addDays,
  buildFieldUpdate,
  DAY_MS,
  getCalendarDay,
} from '@servitakt/domain';
import {notifyFollowUps} from './followUps';

let clock: TestClock;
let tenant: TestTenant;

beforeEach(async () => {
  // The job covers all tenants. In the past, no reminder of another test file is due.
  clock = new TestClock();
  clock.advance(-100 * DAY_MS);
  tenant = await TestTenant.create({dependencies: {getNow: clock.getNow}});
});

async function setFollowUp(ticketId: string, dayCount: number | null) {
  const today = getCalendarDay(clock.getNow());
  await tenant.runCommand(
    'setTicketFollowUp',
    buildFieldUpdate(await tenant.getRecord('tickets', ticketId), {
      followUpDay: dayCount === null ? null : addDays(today, dayCount),
    }),
  );
}

async function listRecipientsAfterDays(dayCount: number) {
  clock.advance(dayCount * DAY_MS);
  await notifyFollowUps(tenant.dependencies);
  return (await tenant.listRecords('notifications'))
    .filter(({content}) => content.kind === 'followUpDue')
    .map(({ownerId}) => ownerId);
}

test('notifies the assignee once', async () => {
  const technician = await tenant.addUser('technician');
  const {id} = await createTicket(tenant, {assigneeId: technician.id});
  await setFollowUp(id, 1);
  await listRecipientsAfterDays(2);

  expect(await listRecipientsAfterDays(1)).toEqual([technician.id]);
});

test('notifies the setter of an unassigned ticket', async () => {
  const {id} = await createTicket(tenant);
  await setFollowUp(id, 1);

  expect(await listRecipientsAfterDays(2)).toEqual([tenant.admin.id]);
});

test.each([10, null])(
  'does not notify on the original day after a change to dayCount=%s',
  async dayCount => {
    const {id} = await createTicket(tenant);
    await setFollowUp(id, 1);
    await setFollowUp(id, dayCount);

    expect(await listRecipientsAfterDays(2)).toEqual([]);
  },
);
