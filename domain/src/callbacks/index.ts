export * from './callback';
export * from './queries';
