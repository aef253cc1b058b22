import type {CollectionName, RecordOf} from '../records/collections';

export const MAX_PAGE_SIZE = 50;

type FieldOf<Name extends CollectionName> = keyof RecordOf<Name> & string;

export interface Ordering<Field extends string = string> {
  field: Field;
  direction: 'asc' | 'desc';
}

/** The filters that a query may use. `firestore.indexes.json` is derived from these. */
export interface QueryDefinition<
  Name extends CollectionName = CollectionName,
  Field extends string = string,
> {
  collection: Name;
  /** Any subset of these fields may be compared for equality. */
  equalityFields: readonly Field[];
  orderBy: readonly Ordering[];
  /** An array field that may be required to contain one value. */
  containsField?: string;
  /** The first `orderBy` field may be limited to a range. */
  hasRange?: boolean;
  /** A number field whose total may be requested. */
  sumField?: string;
}

export function defineQuery<
  Name extends CollectionName,
  Field extends FieldOf<Name> = never,
>(
  definition: QueryDefinition<Name, Field> & {
    orderBy: readonly Ordering<FieldOf<Name>>[];
    containsField?: FieldOf<Name>;
    sumField?: FieldOf<Name>;
  },
): QueryDefinition<Name, Field> {
  return definition;
}

export type Filter =
  | {field: string; operator: '==' | 'array-contains'; value: unknown}
  | {field: string; operator: '>=' | '<'; value: number | string}
  | {
      field: string;
      operator: 'in' | 'array-contains-any';
      value: readonly unknown[];
    };

/** A query as plain data. The app, its cache and the server all evaluate this form. */
export interface RecordQuery<Name extends CollectionName = CollectionName> {
  collection: Name;
  filters: readonly Filter[];
  orderBy: readonly Ordering[];
  pageSize: number;
  sumField?: string;
}

interface QueryArguments<Values> {
  /** An undefined value does not filter. A null value matches null. */
  equals?: Partial<Values>;
  contains?: string;
  /** Includes `from` and excludes `until`. */
  range?: {from?: number | string; until?: number | string};
  pageSize?: number;
}

export function buildQuery<
  Name extends CollectionName,
  Field extends FieldOf<Name>,
>(
  definition: QueryDefinition<Name, Field>,
  {
    equals = {},
    contains,
    range,
    pageSize = MAX_PAGE_SIZE,
  }: QueryArguments<Pick<RecordOf<Name>, NoInfer<Field>>> = {},
): RecordQuery<Name> {
  const {
    collection,
    equalityFields,
    orderBy,
    containsField,
    hasRange,
    sumField,
  } = definition;
  const filters: Filter[] = equalityFields
    .filter(field => equals[field] !== undefined)
    .map(field => ({field, operator: '==', value: equals[field]}));
  if (contains !== undefined) {
    if (!containsField) {
      throw new Error(
        `contains needs containsField in the query definition of ${collection}`,
      );
    }
    filters.push({
      field: containsField,
      operator: 'array-contains',
      value: contains,
    });
  }
  if (range) {
    const field = orderBy[0]?.field;
    if (!hasRange || !field) {
      throw new Error(
        `range needs hasRange and orderBy in the query definition of ${collection}`,
      );
    }
    if (range.from !== undefined)
      filters.push({field, operator: '>=', value: range.from});
    if (range.until !== undefined)
      filters.push({field, operator: '<', value: range.until});
  }
  return {collection, filters, orderBy, pageSize, sumField};
}
