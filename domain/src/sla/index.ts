export * from './slaPolicy';
export * from './slaState';
export * from './slaTransitions';
export * from './ticketSla';
