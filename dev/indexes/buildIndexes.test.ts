import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  getScopeFilters,
  queryCatalog,
  type QueryDefinition,
} from '@servitakt/domain';
import {ROOT_DIRECTORY} from '../environment/settings';
import {buildIndexes} from './buildIndexes';

/** Firestore's limit for a database without billing. */
const MAX_INDEX_COUNT = 200;

/** An index field as `path:mode`, such as `createdAt:desc` or `searchTokens:contains`. */
type FieldKey = string;

/** One query as Firestore sees it. */
interface QueryShape {
  collection: string;
  /** The fields compared with `==`, `in` or `array-contains`. */
  filterKeys: FieldKey[];
  /** The fields that must end the index: the sort order, or the range and the summed field. */
  suffixKeys: FieldKey[];
  /** Whether Firestore may combine several indexes for it. */
  isMergeable: boolean;
}

const indexFile = JSON.parse(
  readFileSync(join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8'),
) as ReturnType<typeof buildIndexes>;

function listCombinations(keys: FieldKey[]) {
  return Array.from({length: 2 ** keys.length}, (_, mask) =>
    keys.filter((_key, index) => mask & (1 << index)),
  );
}

function listQueryShapes(definition: QueryDefinition): QueryShape[] {
  const {collection, containsField, hasRange, sumField} = definition;
  const reader = {id: 'user', customerId: null, visibleDepartmentIds: ['none']};
  const scopeFields = getScopeFilters(collection, reader).map(
    ({field}) => field,
  );
  const fields = new Set([...definition.equalityFields, ...scopeFields]);
  const keys = [...fields].map(field => `${field}:asc`);
  const containsKey = `${containsField}:contains`;
  const orderKeys = definition.orderBy.map(
    ({field, direction}) => `${field}:${direction}`,
  );
  // A sum is requested without the sort order.
  const sumKeys = [...orderKeys.slice(0, hasRange ? 1 : 0), `${sumField}:asc`];

  const listShapes = listCombinations(
    containsField ? [...keys, containsKey] : keys,
  ).map(filterKeys => ({
    collection,
    filterKeys,
    suffixKeys: orderKeys,
    isMergeable: !hasRange && !filterKeys.includes(containsKey),
  }));
  const sumShapes = listShapes.map(shape => ({
    ...shape,
    suffixKeys: sumKeys,
    isMergeable: false,
  }));
  return sumField ? [...listShapes, ...sumShapes] : listShapes;
}

/** Returns the file's composite indexes and the automatic single-field ones. */
function listIndexes(shape: QueryShape): FieldKey[][] {
  const compositeIndexes = indexFile.indexes
    .filter(({collectionGroup}) => collectionGroup === shape.collection)
    .map(({fields}) =>
      fields.map(field =>
        'order' in field
          ? `${field.fieldPath}:${field.order === 'ASCENDING' ? 'asc' : 'desc'}`
          : `${field.fieldPath}:contains`,
      ),
    );
  const exemptFields = indexFile.fieldOverrides
    .filter(({collectionGroup}) => collectionGroup === shape.collection)
    .map(({fieldPath}) => fieldPath);
  const automaticIndexes = [...shape.filterKeys, ...shape.suffixKeys]
    .filter(key => !exemptFields.some(field => key.startsWith(`${field}:`)))
    .map(key => [key]);
  return [...compositeIndexes, ...automaticIndexes];
}

function isServed(shape: QueryShape) {
  const {filterKeys, suffixKeys, isMergeable} = shape;
  if (filterKeys.length + suffixKeys.length === 0) return true;
  const usablePrefixes = listIndexes(shape).flatMap(index => {
    const prefixLength = index.length - suffixKeys.length;
    const prefix = index.slice(0, prefixLength);
    const isUsable =
      prefixLength >= 0 &&
      index.slice(prefixLength).join() === suffixKeys.join() &&
      prefix.every(key => filterKeys.includes(key));
    return isUsable ? [prefix] : [];
  });
  return isMergeable && filterKeys.length > 0
    ? filterKeys.every(key => usablePrefixes.flat().includes(key))
    : usablePrefixes.some(prefix => prefix.length === filterKeys.length);
}

test('the indexes serve each filter combination of each query', () => {
  const shapes = queryCatalog.flatMap(listQueryShapes);

  expect(shapes.length).toBeGreaterThan(queryCatalog.length);
  expect(shapes.filter(shape => !isServed(shape))).toEqual([]);
});

test.each<[string, Partial<QueryDefinition>]>([
  ['filter', {equalityFields: ['title']}],
  ['sort direction', {orderBy: [{field: 'createdAt', direction: 'asc'}]}],
  ['range', {equalityFields: ['statusId', 'priority'], hasRange: true}],
  ['sum', {sumField: 'number'}],
  ['exempt field', {equalityFields: ['description'], orderBy: []}],
])('the check detects an unserved %s', (_description, fields) => {
  const shapes = listQueryShapes({
    collection: 'tickets',
    equalityFields: [],
    orderBy: [{field: 'createdAt', direction: 'desc'}],
    ...fields,
  });

  expect(shapes.every(isServed)).toBe(false);
});

test('firestore.indexes.json is the output of `npm run indexes`', () => {
  expect(indexFile).toEqual(buildIndexes(queryCatalog));
});

test("the index count stays under Firestore's limit", () => {
  expect(indexFile.indexes.length).toBeLessThan(MAX_INDEX_COUNT);
});
