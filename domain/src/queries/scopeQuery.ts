import type {DepartmentScope} from '../access/scope';
import {
  collectionDefinitions,
  type CollectionName,
} from '../records/collections';
import type {Filter, RecordQuery} from './queryDefinition';

type Reader = DepartmentScope & {id: string; customerId: string | null};

/** Returns the filters that the security rules demand of `reader`. */
export function getScopeFilters(
  collection: CollectionName,
  reader: Reader,
): Filter[] {
  const {readableBy, isDepartmentScoped, isCustomerScoped, hasPortalUsers} =
    collectionDefinitions[collection];
  const filters: Filter[] = [];
  if (readableBy === 'owner') {
    filters.push({field: 'ownerId', operator: '==', value: reader.id});
  }
  if (isDepartmentScoped && reader.visibleDepartmentIds) {
    filters.push({
      field: 'departmentId',
      operator: 'in',
      value: reader.visibleDepartmentIds,
    });
  }
  if (hasPortalUsers && reader.visibleDepartmentIds) {
    filters.push({field: 'customerId', operator: '==', value: null});
  }
  if (isCustomerScoped) {
    filters.push({
      field: 'customerId',
      operator: '==',
      value: reader.customerId,
    });
  }
  return filters;
}

/** Rules do not filter, so every client query passes through this function. */
export function scopeQuery<Name extends CollectionName>(
  query: RecordQuery<Name>,
  reader: Reader,
): RecordQuery<Name> {
  return {
    ...query,
    filters: [...query.filters, ...getScopeFilters(query.collection, reader)],
  };
}
