import {ArrivalTracker} from './ArrivalTracker';

const older = {id: 'older', createdAt: 1};
const initial = {id: 'initial', createdAt: 2};
const newer = {id: 'newer', createdAt: 3};

function createStartedTracker(rows = [initial]) {
  const tracker = new ArrivalTracker();
  tracker.takeArrivals(rows);
  return tracker;
}

test('the first snapshot has no arrivals', () => {
  expect(new ArrivalTracker().takeArrivals([initial, older])).toEqual([]);
});

test('a new row is reported once', () => {
  const tracker = createStartedTracker();

  expect(tracker.takeArrivals([newer, initial])).toEqual([newer]);
  expect(tracker.takeArrivals([newer, initial])).toEqual([]);
});

test('a row after an empty first snapshot is an arrival', () => {
  expect(createStartedTracker([]).takeArrivals([newer])).toEqual([newer]);
});

test('an older row that enters the page is no arrival', () => {
  expect(createStartedTracker().takeArrivals([older])).toEqual([]);
});
