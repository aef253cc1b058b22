import type {TicketFilter} from '@servitakt/domain';
import type {TicketPreset} from '@app/navigation/routes';

export const OPEN_FILTER: TicketFilter = {isClosed: false};

export function getPresetFilter(
  preset: TicketPreset | undefined,
  userId: string,
): TicketFilter {
  switch (preset) {
    case 'mine':
      return {...OPEN_FILTER, assigneeId: userId};
    case 'critical':
      return {...OPEN_FILTER, priority: 'critical'};
    case 'unassigned':
      return {...OPEN_FILTER, assigneeId: null};
    default:
      return OPEN_FILTER;
  }
}

/** A chosen status decides by itself whether tickets are closed. Spam is closed, and a search also finds closed tickets. */
export function getEffectiveFilter(
  filter: TicketFilter,
  searchText: string,
): TicketFilter {
  return filter.statusId !== undefined || filter.isSpam || searchText !== ''
    ? {...filter, isClosed: undefined}
    : filter;
}

export function hasFieldFilter(filter: TicketFilter): boolean {
  return Object.entries<unknown>(filter).some(
    ([field, value]) => field !== 'isClosed' && value !== undefined,
  );
}
