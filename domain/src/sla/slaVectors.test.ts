import {buildUniformTargets} from './slaPolicy';
import {isSlaAtRisk} from './slaState';
import {startSla} from './slaTransitions';

/** The expected values are model-labelled: cross-checked by script, not reviewed by a person. */
const VECTORS = [
  {
    description: 'exactly 25% left',
    createdAt: '2026-02-10T08:00:00+01:00',
    slaResolveH: 8,
    now: '2026-02-10T14:00:00+01:00',
    expected: {
      slaDueAt: '2026-02-10T16:00:00+01:00',
      isAtRisk: false,
    },
  },
  {
    description: 'one minute below 25%',
    createdAt: '2026-02-10T08:00:00+01:00',
    slaResolveH: 8,
    now: '2026-02-10T14:01:00+01:00',
    expected: {
      slaDueAt: '2026-02-10T16:00:00+01:00',
      isAtRisk: true,
    },
  },
  {
    description: 'spring DST change',
    createdAt: '2026-03-28T10:00:00+01:00',
    slaResolveH: 24,
    now: '2026-03-28T10:00:00+01:00',
    expected: {
      slaDueAt: '2026-03-29T11:00:00+02:00',
      isAtRisk: false,
    },
  },
  {
    description: 'autumn DST change, overdue',
    createdAt: '2026-10-24T10:00:00+02:00',
    slaResolveH: 24,
    now: '2026-10-25T09:30:00+01:00',
    expected: {
      slaDueAt: '2026-10-25T09:00:00+01:00',
      isAtRisk: true,
    },
  },
  {
    description: 'createdAt in UTC, fractional hours',
    createdAt: '2026-07-01T22:30:00+00:00',
    slaResolveH: 1.5,
    now: '2026-07-02T00:31:00+02:00',
    expected: {
      slaDueAt: '2026-07-02T02:00:00+02:00',
      isAtRisk: false,
    },
  },
];

test.each(VECTORS)(
  '$description',
  ({createdAt, slaResolveH, now, expected}) => {
    const targets = buildUniformTargets({
      slaResponseH: slaResolveH,
      slaResolveH,
    });
    const tenant = {
      state: null,
      customHolidays: [],
      excludedHolidays: [],
      slaPolicy: {targets, serviceHours: null},
    };

    const fields = startSla(
      'normal',
      {isClosed: false, pausesSla: false},
      {tenant, now: Date.parse(createdAt)},
    );

    expect(fields.slaDueAt).toBe(Date.parse(expected.slaDueAt));
    expect(isSlaAtRisk(fields, Date.parse(now))).toBe(expected.isAtRisk);
  },
);
