export * from './catalog';
export * from './evaluateQuery';
export * from './queryDefinition';
export * from './scopeQuery';
