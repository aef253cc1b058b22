export * from './authorize';
export * from './command';
export * from './failure';
export * from './fieldUpdate';
export * from './receipt';
