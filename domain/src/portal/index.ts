export * from './portalAccess';
export * from './portalRecords';
export * from './projections';
export * from './queries';
export * from './rating';
export * from './requests';
