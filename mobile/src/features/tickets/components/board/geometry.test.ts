import {findDropTarget, getScrollDirection} from './geometry';

const layout = {
  width: 390,
  height: 600,
  scrollX: 0,
  columns: ['a', 'b', 'c', 'd'],
  barTargets: ['b', 'c', 'd'],
};

test.each([
  ['the first column', {x: 100, y: 200}, 'a'],
  ['the visible part of the next column', {x: 350, y: 200}, 'b'],
  ['the left slot of the drop bar', {x: 60, y: 560}, 'b'],
  ['the right slot of the drop bar', {x: 330, y: 560}, 'd'],
  ['the header above the board', {x: 100, y: -10}, undefined],
  ['the tab bar below the board', {x: 100, y: 620}, undefined],
])('the target over %s', (_description, pointer, expected) => {
  expect(findDropTarget(layout, pointer)).toBe(expected);
});

test('the scroll position shifts the columns', () => {
  expect(findDropTarget({...layout, scrollX: 600}, {x: 100, y: 200})).toBe('c');
});

test('a fourth target fills a second row of the drop bar', () => {
  expect(
    findDropTarget(
      {...layout, barTargets: ['b', 'c', 'd', 'e']},
      {x: 330, y: 560},
    ),
  ).toBe('e');
});

test.each([
  ['the left edge', {x: 10, y: 200}, -1],
  ['the middle', {x: 200, y: 200}, 0],
  ['the right edge', {x: 380, y: 200}, 1],
  ['the edge of the drop bar', {x: 380, y: 560}, 0],
])('the scroll direction at %s', (_description, pointer, expected) => {
  expect(getScrollDirection(layout, pointer)).toBe(expected);
});
