import {randomUUID} from 'node:crypto';
import {createDevDependencies} from '@servitakt/dev/functions/createDevDependencies';
import {
  encodeFields,
  evaluateQuery,
  getRecordPath,
  type Filter,
  type Ordering,
} from '@servitakt/domain';
import {buildFirestoreQuery} from './firestoreQuery';

const {firestore} = createDevDependencies();
const tenantId = randomUUID();

function getCyclicValue<Value>(values: Value[], index: number) {
  return values[index % values.length];
}

// The cycle lengths differ, so that the values combine in many ways and tie often.
const records = Array.from({length: 42}, (_, index) => ({
  id: `${getCyclicValue(['a', 'B', '7', 'z'], index)}-${index}`,
  isClosed: getCyclicValue([true, false], index),
  departmentId: getCyclicValue(['none', 'sales', 'support'], index),
  searchTokens: getCyclicValue([[], ['vpn'], ['v', 'vpn'], ['v']], index),
  createdAt: getCyclicValue([3000, 1000, 5000, 2000, 4000], index),
  slaDueAt: getCyclicValue([2000, null, 0, 1000], index),
  customerName: getCyclicValue(
    ['Zeh', null, 'berger', 'Ärzte', '', 'Berger', '10'],
    index,
  ),
}));

const filterSets: Filter[][] = [
  [],
  [{field: 'isClosed', operator: '==', value: false}],
  [{field: 'customerName', operator: '==', value: null}],
  [{field: 'createdAt', operator: '==', value: 2000}],
  [
    {field: 'searchTokens', operator: 'array-contains', value: 'vpn'},
    {field: 'departmentId', operator: 'in', value: ['none', 'sales']},
  ],
];

const orderings: Ordering[][] = [
  [],
  [{field: 'createdAt', direction: 'desc'}],
  [{field: 'slaDueAt', direction: 'asc'}],
  [{field: 'customerName', direction: 'asc'}],
  [
    {field: 'customerName', direction: 'desc'},
    {field: 'createdAt', direction: 'asc'},
  ],
];

const rangeFilters = [
  {field: 'createdAt', operator: '>=', value: 2000},
  {field: 'slaDueAt', operator: '<', value: 2000},
  {field: 'customerName', operator: '<', value: 'Zeh'},
] satisfies Filter[];

beforeAll(() => {
  const batch = firestore.batch();
  for (const record of records) {
    const path = getRecordPath(tenantId, 'tickets', record.id);
    batch.create(firestore.doc(path), encodeFields(record));
  }
  return batch.commit();
});

test.each<{filters: Filter[]; orderBy: Ordering[]}>([
  ...filterSets.flatMap(filters =>
    orderings.map(orderBy => ({filters, orderBy})),
  ),
  ...rangeFilters.map(filter => ({
    filters: [filter],
    orderBy: [{field: filter.field, direction: 'desc' as const}],
  })),
])('evaluateQuery agrees with Firestore on %j', async query => {
  const {docs} = await buildFirestoreQuery(firestore, tenantId, {
    ...query,
    collection: 'tickets',
    pageSize: records.length,
  }).get();

  expect(docs).not.toHaveLength(0);
  expect(evaluateQuery(query, records).map(({id}) => id)).toEqual(
    docs.map(({id}) => id),
  );
});
