import {
  buildQuery,
  triageQueries,
  type SavedFilter,
  type TicketFilter,
} from '@servitakt/domain';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useRecords, useSubmit} from '@app/sync';

const SAVED_FILTERS_QUERY = buildQuery(triageQueries.savedFilters, {
  equals: {isDeleted: false},
});

/** Each function resolves to whether the write was queued. */
interface SavedFilters {
  savedFilters: SavedFilter[];
  /** `filter` must have no undefined value, which Firestore rejects. */
  saveFilter: (name: string, filter: TicketFilter) => Promise<boolean>;
  updateFilter: (
    savedFilter: SavedFilter,
    values: Partial<Pick<SavedFilter, 'name' | 'isDeleted'>>,
  ) => Promise<boolean>;
}

export function useSavedFilters(): SavedFilters {
  const {id: ownerId, tenantId} = useCurrentUser();
  const {device} = useDependencies();
  const {submitOwnRecord} = useSubmit();
  return {
    savedFilters: useRecords(SAVED_FILTERS_QUERY).rows,
    saveFilter(name, filter) {
      const now = Date.now();
      const record = {
        id: device.generateId(),
        tenantId,
        ownerId,
        createdAt: now,
        updatedAt: now,
        name,
        filter,
        isDeleted: false,
      };
      return submitOwnRecord('savedFilters', record, name);
    },
    updateFilter: (savedFilter, values) =>
      submitOwnRecord('savedFilters', savedFilter, savedFilter.name, {
        ...values,
        updatedAt: Date.now(),
      }),
  };
}
