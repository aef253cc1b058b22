export * from './collections';
export * from './tenant';
