import {HOUR_MS} from '../calendar/calendarDay';
import {DEFAULT_WORKING_HOURS} from '../organisation/workingHours';
import type {Priority} from '../tickets/ticket';
import {
  buildUniformTargets,
  slaPolicySchema,
  type SlaPolicy,
} from './slaPolicy';
import {
  getClockState,
  getUsedFraction,
  isSlaAtRisk,
  sortByUrgency,
} from './slaState';
import {
  applyPriorityToSla,
  applyResponseToSla,
  applyStatusToSla,
  startSla,
} from './slaTransitions';
import type {SlaFields} from './ticketSla';

type TestTicket = SlaFields & {priority: Priority};

const OPEN = {isClosed: false, pausesSla: false};
const WAITING = {isClosed: false, pausesSla: true};
const CLOSED = {isClosed: true, pausesSla: false};

const POLICY: SlaPolicy = {
  targets: {
    ...buildUniformTargets({slaResponseH: 2, slaResolveH: 8}),
    critical: {slaResponseH: 1, slaResolveH: 4},
    low: {slaResponseH: 100, slaResolveH: 100},
  },
  serviceHours: null,
};
const TENANT = {
  state: null,
  customHolidays: [],
  excludedHolidays: [],
  slaPolicy: null,
};

/** Returns the instant `hours` after a Tuesday at 08:00. */
function getInstant(hours: number): number {
  return Date.parse('2026-02-10T08:00+01:00') + hours * HOUR_MS;
}

function startTicket(
  slaPolicy: SlaPolicy | null = POLICY,
  priority: Priority = 'normal',
  hours = 0,
): TestTicket {
  const context = {tenant: {...TENANT, slaPolicy}, now: getInstant(hours)};
  return {priority, ...startSla(priority, OPEN, context)};
}

function changeStatus(
  ticket: TestTicket,
  status: typeof OPEN,
  hours: number,
): TestTicket {
  const context = {tenant: TENANT, now: getInstant(hours)};
  return {...ticket, ...applyStatusToSla(ticket, status, context)};
}

function recordResponse(ticket: TestTicket, hours: number): TestTicket {
  return {...ticket, ...applyResponseToSla(ticket, getInstant(hours))};
}

test('a ticket has no SLA without a policy', () => {
  expect(startTicket(null)).toMatchObject({
    sla: null,
    slaDueAt: null,
    slaAlertAt: null,
  });
});

test('an unanswered ticket is at risk by its response clock', () => {
  expect(isSlaAtRisk(startTicket(), getInstant(1.6))).toBe(true);
});

test('a response ends the risk of the response clock', () => {
  expect(isSlaAtRisk(recordResponse(startTicket(), 1), getInstant(1.6))).toBe(
    false,
  );
});

test('a late second response leaves the response clock met', () => {
  const {sla} = recordResponse(recordResponse(startTicket(), 1), 5);

  expect(getClockState(sla!, 'response', getInstant(5))).toBe('met');
});

test('a response during a pause is measured at the start of the pause', () => {
  const {sla} = recordResponse(changeStatus(startTicket(), WAITING, 1), 30);

  expect(getClockState(sla!, 'response', getInstant(30))).toBe('met');
});

test('a paused ticket is never at risk', () => {
  expect(
    isSlaAtRisk(changeStatus(startTicket(), WAITING, 1), getInstant(50)),
  ).toBe(false);
});

test('a pause postpones the deadline by its length', () => {
  const paused = changeStatus(
    changeStatus(startTicket(), WAITING, 1),
    WAITING,
    2,
  );

  expect(changeStatus(paused, OPEN, 4).slaDueAt).toBe(getInstant(11));
});

test('a pause counts only its service hours', () => {
  const ticket = startTicket({...POLICY, serviceHours: DEFAULT_WORKING_HOURS});
  const paused = changeStatus(ticket, WAITING, 7);

  expect(changeStatus(paused, OPEN, 24).slaDueAt).toBe(getInstant(25));
});

test('the used share stands still during a pause', () => {
  const {sla} = changeStatus(startTicket(), WAITING, 2);
  const context = {tenant: TENANT, now: getInstant(7)};

  expect(getUsedFraction(sla!, 'normal', 'resolution', context)).toBe(0.25);
});

test.each([
  [8, 'met'],
  [8.1, 'missed'],
])('closing after %d hours leaves the resolution %s', (hours, state) => {
  const {sla} = changeStatus(startTicket(), CLOSED, hours);

  expect(getClockState(sla!, 'resolution', getInstant(99))).toBe(state);
});

test('reopening continues with the time that was left', () => {
  const closed = changeStatus(startTicket(), CLOSED, 1);

  expect(changeStatus(closed, OPEN, 48)).toMatchObject({
    slaDueAt: getInstant(55),
    slaAlertAt: getInstant(55),
  });
});

test('a new priority counts its target from the start', () => {
  expect(applyPriorityToSla(startTicket(), 'critical', TENANT).slaDueAt).toBe(
    getInstant(4),
  );
});

test('a new priority leaves a met response met', () => {
  const {sla} = applyPriorityToSla(
    recordResponse(startTicket(), 1.5),
    'critical',
    TENANT,
  );

  expect(getClockState(sla!, 'response', getInstant(2))).toBe('met');
});

test('tickets at risk come first, the earliest deadline leading', () => {
  const onTrack = startTicket(POLICY, 'normal', 80);
  const dueTomorrow = startTicket(POLICY, 'low');
  const overdue = startTicket(POLICY, 'critical', 78);

  expect(
    sortByUrgency([onTrack, dueTomorrow, overdue], getInstant(80)),
  ).toEqual([overdue, dueTomorrow, onTrack]);
});

test.each([
  ['no service day', {serviceHours: DEFAULT_WORKING_HOURS.map(() => null)}],
  [
    'a resolution before the response',
    {targets: buildUniformTargets({slaResponseH: 4, slaResolveH: 2})},
  ],
])('a policy with %s is invalid', (_description, fields) => {
  expect(slaPolicySchema.safeParse({...POLICY, ...fields}).success).toBe(false);
});
