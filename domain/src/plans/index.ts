export * from './prices';
export * from './queries';
export * from './trial';
