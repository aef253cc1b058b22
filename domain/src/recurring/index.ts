export * from './queries';
export * from './recurringTicket';
export * from './schedule';
