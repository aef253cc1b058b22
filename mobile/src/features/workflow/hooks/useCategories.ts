import {
  buildQuery,
  categoryQueries,
  type TicketCategory,
} from '@servitakt/domain';
import {useRecords, type RecordList} from '@app/sync';

const CATEGORIES_QUERY = buildQuery(categoryQueries.categories);

export function useCategories(): RecordList<TicketCategory> {
  return useRecords(CATEGORIES_QUERY);
}
