export * from './assignment';
export * from './buildTicket';
export * from './buildTicketEntry';
export * from './customerChange';
export * from './queries';
export * from './ticket';
export * from './ticketEntry';
