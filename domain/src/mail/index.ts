export * from './acknowledgement';
export * from './knownMail';
export * from './mailbox';
export * from './queries';
export * from './quotedHistory';
export * from './recipients';
export * from './replyTexts';
export * from './routing';
