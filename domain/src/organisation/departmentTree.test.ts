import {NO_DEPARTMENT} from '../records/fields';
import {
  assertValidTree,
  getVisibleDepartmentIds,
  listDescendants,
  MAX_DESCENDANT_COUNT,
} from './departmentTree';

const departments = [
  {id: 'firewall', parentId: 'network'},
  {id: 'network', parentId: 'service'},
  {id: 'service', parentId: null},
  {id: 'sales', parentId: null},
];

function buildChain(descendantCount: number) {
  return Array.from({length: descendantCount + 1}, (_, index) => ({
    id: `d${index}`,
    parentId: index === 0 ? null : `d${index - 1}`,
  }));
}

test('the tree is listed depth-first', () => {
  expect(
    listDescendants(departments, null).map(({id, depth}) => [id, depth]),
  ).toEqual([
    ['service', 0],
    ['network', 1],
    ['firewall', 2],
    ['sales', 0],
  ]);
});

test('a member sees the department, its descendants and records without one', () => {
  expect(
    getVisibleDepartmentIds(
      {role: 'technician', departmentId: 'network'},
      departments,
    ),
  ).toEqual(['firewall', 'network', NO_DEPARTMENT]);
});

test.each([
  ['admin', 'network'],
  ['reseller', 'network'],
  ['technician', null],
] as const)('role=%s with departmentId=%s sees all', (role, departmentId) => {
  expect(getVisibleDepartmentIds({role, departmentId}, departments)).toBeNull();
});

test('a department cannot be its own parent', () => {
  expect(() => assertValidTree([{id: 'a', parentId: 'a'}])).toThrow(
    'departmentCycle',
  );
});

test("the largest valid scope fills Firestore's limit of 30 values", () => {
  const chain = buildChain(MAX_DESCENDANT_COUNT);

  expect(() => assertValidTree(chain)).not.toThrow();
  expect(
    getVisibleDepartmentIds({role: 'technician', departmentId: 'd0'}, chain),
  ).toHaveLength(30);
});

test('one more descendant is refused', () => {
  expect(() => assertValidTree(buildChain(MAX_DESCENDANT_COUNT + 1))).toThrow(
    'departmentTooLarge',
  );
});
