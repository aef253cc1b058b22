import type {Filter, Ordering, RecordQuery} from './queryDefinition';

type Comparable = number | string;

export function getFieldValue(record: object, field: string): unknown {
  return (record as Record<string, unknown>)[field];
}

function matchesFilter(record: object, filter: Filter): boolean {
  const value = getFieldValue(record, filter.field);
  switch (filter.operator) {
    case '==':
      return value === filter.value;
    case 'in':
      return filter.value.includes(value);
    case 'array-contains':
      return Array.isArray(value) && value.includes(filter.value);
    case 'array-contains-any':
      return (
        Array.isArray(value) &&
        value.some(element => filter.value.includes(element))
      );
    case '>=':
      return value !== null && (value as Comparable) >= filter.value;
    case '<':
      return value !== null && (value as Comparable) < filter.value;
  }
}

export function matchesFilters(
  record: object,
  filters: readonly Filter[],
): boolean {
  return filters.every(filter => matchesFilter(record, filter));
}

/** Appends Firestore's implicit tie-break: the id, in the last field's direction. */
export function getTotalOrder(orderBy: readonly Ordering[]): Ordering[] {
  return [
    ...orderBy,
    {field: 'id', direction: orderBy.at(-1)?.direction ?? 'asc'},
  ];
}

/** Firestore sorts null before every other value. */
function isSortedBefore(
  left: Comparable | null,
  right: Comparable | null,
): boolean {
  return left === null || (right !== null && left < right);
}

export function compareRecords(
  orderBy: readonly Ordering[],
  left: object,
  right: object,
): number {
  for (const {field, direction} of getTotalOrder(orderBy)) {
    const leftValue = getFieldValue(left, field) as Comparable | null;
    const rightValue = getFieldValue(right, field) as Comparable | null;
    if (leftValue !== rightValue) {
      const sign = isSortedBefore(leftValue, rightValue) ? -1 : 1;
      return direction === 'asc' ? sign : -sign;
    }
  }
  return 0;
}

/** Filters and sorts `records` in memory as Firestore would, without the page limit. */
export function evaluateQuery<Row extends object>(
  {filters, orderBy}: Pick<RecordQuery, 'filters' | 'orderBy'>,
  records: readonly Row[],
): Row[] {
  return records
    .filter(record => matchesFilters(record, filters))
    .sort((left, right) => compareRecords(orderBy, left, right));
}
