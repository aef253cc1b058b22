export * from './knownMail';
export * from './mailbox';
export * from './queries';
export * from './quotedHistory';
export * from './routing';
