import {
  collectionDefinitions,
  collectionNames,
  type CollectionName,
  type Ordering,
  type QueryDefinition,
} from '@servitakt/domain';

type IndexField = {fieldPath: string} & (
  {order: 'ASCENDING' | 'DESCENDING'} | {arrayConfig: 'CONTAINS'}
);

interface IndexFile {
  indexes: {
    collectionGroup: string;
    queryScope: 'COLLECTION';
    fields: IndexField[];
  }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    ttl?: true;
    indexes: {order: 'ASCENDING'; queryScope: 'COLLECTION_GROUP'}[];
  }[];
}

function buildOrderField({field, direction}: Ordering): IndexField {
  return {
    fieldPath: field,
    order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
  };
}

function buildAscendingField(field: string): IndexField {
  return buildOrderField({field, direction: 'asc'});
}

function listSubsets<Element>(elements: Element[]): Element[][] {
  return elements.reduce<Element[][]>(
    (subsets, element) =>
      subsets.flatMap(subset => [subset, [...subset, element]]),
    [[]],
  );
}

/**
 * Firestore merges indexes for equality filters that share a sort order, so one
 * index per field serves every combination. A range, a sum or `array-contains`
 * needs one index per combination.
 */
function listIndexFields({
  collection,
  equalityFields,
  orderBy,
  containsField,
  hasRange,
  sumField,
}: QueryDefinition): IndexField[][] {
  const {isDepartmentScoped, isCustomerScoped, readableBy} =
    collectionDefinitions[collection];
  const scopeFields = [
    ...(isDepartmentScoped ? ['departmentId'] : []),
    ...(isCustomerScoped ? ['customerId'] : []),
    ...(readableBy === 'owner' ? ['ownerId'] : []),
  ];
  const filterFields = [...new Set([...equalityFields, ...scopeFields])]
    .sort()
    .map(buildAscendingField);
  const orderFields = orderBy.map(buildOrderField);
  const subsets = listSubsets(filterFields);
  const equalityPrefixes = hasRange
    ? subsets
    : [[], ...filterFields.map(field => [field])];

  const indexes = equalityPrefixes.map(prefix => [...prefix, ...orderFields]);
  if (containsField) {
    indexes.push(
      ...subsets.map((subset): IndexField[] => [
        {fieldPath: containsField, arrayConfig: 'CONTAINS'},
        ...subset,
        ...orderFields,
      ]),
    );
  }
  if (sumField) {
    indexes.push(
      ...subsets.map(subset => [
        ...subset,
        ...(hasRange ? orderFields.slice(0, 1) : []),
        buildAscendingField(sumField),
      ]),
    );
  }
  // Single-field indexes are automatic.
  return indexes.filter(fields => fields.length > 1);
}

function listFieldOverrides(
  collectionGroup: CollectionName,
): IndexFile['fieldOverrides'] {
  const {
    unindexedFields = [],
    ttlField,
    crossTenantField,
  } = collectionDefinitions[collectionGroup];
  const overrides: IndexFile['fieldOverrides'] = unindexedFields.map(
    fieldPath => ({collectionGroup, fieldPath, indexes: []}),
  );
  if (ttlField)
    overrides.push({
      collectionGroup,
      fieldPath: ttlField,
      ttl: true,
      indexes: [],
    });
  if (crossTenantField)
    overrides.push({
      collectionGroup,
      fieldPath: crossTenantField,
      indexes: [{order: 'ASCENDING', queryScope: 'COLLECTION_GROUP'}],
    });
  return overrides;
}

export function buildIndexes(queries: readonly QueryDefinition[]): IndexFile {
  const indexes = queries.flatMap(query =>
    listIndexFields(query).map(fields => ({
      collectionGroup: query.collection,
      queryScope: 'COLLECTION' as const,
      fields,
    })),
  );
  return {
    indexes: [
      ...new Map(indexes.map(index => [JSON.stringify(index), index])).values(),
    ],
    fieldOverrides: collectionNames.flatMap(listFieldOverrides),
  };
}
