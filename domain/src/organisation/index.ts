export * from './department';
export * from './preferences';
export * from './queries';
export * from './user';
