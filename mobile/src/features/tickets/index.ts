export {AssigneeSheet} from './components/assignee-sheet';
export {PrioritySheet} from './components/priority-sheet';
export {TicketForm} from './components/ticket-form';
export {TicketList} from './components/ticket-list';
export {TicketPrefetch} from './components/ticket-prefetch';
export {TicketRow} from './components/ticket-row';
export {formatTicketNumber, getTicketCaption} from './describeTicket';
export {useTickets} from './hooks/useTickets';
export {
  buildAssignedTicketsQuery,
  buildTicketsOfDayQuery,
  buildTicketsQuery,
  OPEN_TICKETS_QUERY,
} from './queries';
export {TicketCreateScreen} from './screens/TicketCreateScreen';
export {TicketDetailScreen} from './screens/TicketDetailScreen';
export {TicketEditScreen} from './screens/TicketEditScreen';
export {TicketsScreen} from './screens/TicketsScreen';
export {getPresetFilter} from './ticketFilter';
