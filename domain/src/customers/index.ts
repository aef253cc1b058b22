export * from './contact';
export * from './customer';
export * from './duplicates';
export * from './mailDomain';
export * from './queries';
export * from './site';
