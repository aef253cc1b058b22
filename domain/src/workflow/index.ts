export * from './queries';
export * from './workflowStatus';
