export * from './bulk';
export * from './followUp';
export * from './merge';
export * from './queries';
export * from './savedFilter';
export * from './spam';
export * from './triageFields';
