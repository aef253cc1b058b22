export * from './department';
export * from './departmentTree';
export * from './preferences';
export * from './queries';
export * from './user';
