export * from './department';
export * from './departmentTree';
export * from './invitation';
export * from './preferences';
export * from './queries';
export * from './user';
export * from './workingHours';
