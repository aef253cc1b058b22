export * from './collections';
export * from './fields';
export * from './instants';
