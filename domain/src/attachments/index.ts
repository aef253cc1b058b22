export * from './attachment';
export * from './queries';
