export * from './permissions';
export * from './plans';
export * from './scope';
