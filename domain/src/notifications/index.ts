export * from './notification';
export * from './queries';
export * from './settings';
