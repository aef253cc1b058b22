export * from './category';
export * from './matchCategory';
export * from './queries';
