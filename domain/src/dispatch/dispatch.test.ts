import type {User} from '../organisation/user';
import {DEFAULT_WORKING_HOURS} from '../organisation/workingHours';
import {NO_DEPARTMENT} from '../records/fields';
import type {Priority} from '../tickets/ticket';
import {isOnDuty} from './availability';
import {planDispatch} from './planDispatch';
import {scoreCandidates, type TeamMember} from './scoreCandidates';

const TICKET = {
  requiredSkills: ['network'],
  departmentId: NO_DEPARTMENT,
  priority: 'normal' as Priority,
  estimatedMinutes: 60,
  slaDueAt: null as number | null,
};

function buildMember(
  id: string,
  state: Partial<TeamMember> = {},
  fields: Partial<User> = {},
): TeamMember {
  const user = {
    id,
    name: id,
    role: 'technician',
    active: true,
    visibleDepartmentIds: null,
    skills: ['Network'],
    weeklyCapacityH: 40,
    ...fields,
  } as User;
  return {
    user,
    openMinutes: 0,
    openTicketCount: 0,
    isAvailable: true,
    ...state,
  };
}

describe('scoreCandidates', () => {
  test.each([
    ['a free technician on duty', {}, {}, 1],
    ['30 of 40 hours taken', {openMinutes: 1800}, {}, 0.775],
    ['more work than capacity', {openMinutes: 9000}, {}, 0.7],
    ['off duty', {isAvailable: false}, {}, 0.7],
    ['one of two skills', {}, {requiredSkills: ['network', 'server']}, 0.8],
    ['no required skill', {}, {requiredSkills: []}, 1],
    ['a critical ticket', {}, {priority: 'critical' as const}, 1.5],
  ])('scores %s', (_description, state, ticketFields, score) => {
    const {candidates} = scoreCandidates({...TICKET, ...ticketFields}, [
      buildMember('a', state),
    ]);

    expect(candidates).toMatchObject([{score}]);
  });

  test('a tie goes to the user with the fewest open tickets', () => {
    const {candidates} = scoreCandidates(TICKET, [
      buildMember('a', {openMinutes: 120, openTicketCount: 4}),
      buildMember('b', {openMinutes: 120, openTicketCount: 1}),
    ]);

    expect(candidates.map(({userId}) => userId)).toEqual(['b', 'a']);
  });

  test.each([
    ['noMatchingSkill', {skills: ['printers']}],
    ['noCapacity', {weeklyCapacityH: 0}],
    ['otherDepartment', {visibleDepartmentIds: ['south', NO_DEPARTMENT]}],
  ])('excludes a user for the reason %s', (reason, fields) => {
    expect(
      scoreCandidates({...TICKET, departmentId: 'north'}, [
        buildMember('a', {}, fields),
      ]),
    ).toMatchObject({candidates: [], exclusions: [{userId: 'a', reason}]});
  });
});

describe('planDispatch', () => {
  test('alternates between equal technicians', () => {
    const tickets = Array.from({length: 4}, () => ({...TICKET}));

    const plan = planDispatch(tickets, [buildMember('a'), buildMember('b')]);

    expect(plan.map(({decision}) => decision.candidates[0]?.userId)).toEqual([
      'a',
      'b',
      'a',
      'b',
    ]);
  });

  test('assigns a critical ticket first, then by the earliest slaDueAt', () => {
    const withoutSla = {...TICKET};
    const dueSoon = {...TICKET, slaDueAt: 1};
    const critical = {...TICKET, priority: 'critical' as const, slaDueAt: 2};

    const plan = planDispatch(
      [withoutSla, dueSoon, critical],
      [buildMember('a')],
    );

    expect(plan.map(({ticket}) => ticket)).toEqual([
      critical,
      dueSoon,
      withoutSla,
    ]);
  });
});

test.each([
  ['at the start of the shift', '2026-02-10T08:00+01:00', null, true],
  ['at the end of the shift', '2026-02-10T17:00+01:00', null, false],
  ['on a Saturday', '2026-02-14T10:00+01:00', null, false],
  ['on a holiday of their own state', '2026-01-06T10:00+01:00', 'BY', false],
  ['on a holiday of another state', '2026-01-06T10:00+01:00', null, true],
] as const)('isOnDuty %s', (_description, now, state, expected) => {
  const user = {workingHours: DEFAULT_WORKING_HOURS, state};
  const tenant = {
    state: 'HH' as const,
    customHolidays: [],
    excludedHolidays: [],
  };

  expect(isOnDuty(user, tenant, Date.parse(now))).toBe(expected);
});
