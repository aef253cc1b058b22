export * from './contact';
export * from './customer';
export * from './queries';
