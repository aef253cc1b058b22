export * from './commands';
export * from './companyDetails';
