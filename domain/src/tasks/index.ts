export * from './queries';
export * from './task';
