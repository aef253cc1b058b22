export * from './assignment';
export * from './buildTicket';
export * from './buildTicketEntry';
export * from './queries';
export * from './ticket';
export * from './ticketEntry';
