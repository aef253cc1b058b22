import type {Ticket} from '@servitakt/domain';
import type {TicketPreset} from '@app/navigation/routes';

/** An undefined field does not filter. Null matches tickets without an assignee or customer. */
export type TicketFilter = Partial<
  Pick<
    Ticket,
    'isClosed' | 'statusId' | 'priority' | 'assigneeId' | 'customerId'
  >
>;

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

/** A chosen status decides by itself whether tickets are closed, and a search also finds closed ones. */
export function getEffectiveFilter(
  filter: TicketFilter,
  searchText: string,
): TicketFilter {
  return filter.statusId !== undefined || searchText !== ''
    ? {...filter, isClosed: undefined}
    : filter;
}

export function hasFieldFilter({
  statusId,
  priority,
  assigneeId,
  customerId,
}: TicketFilter): boolean {
  return [statusId, priority, assigneeId, customerId].some(
    value => value !== undefined,
  );
}
