import {DAY_MS} from '../calendar/calendarDay';
import {getRemainingTrialDays} from './trial';

test.each([
  [14 * DAY_MS, 14],
  [DAY_MS + 1, 2],
  [1, 1],
  [0, 0],
  [-DAY_MS, 0],
])('%i ms before the end, %i days remain', (remainingMs, expectedDays) => {
  expect(getRemainingTrialDays(remainingMs, 0)).toBe(expectedDays);
});
