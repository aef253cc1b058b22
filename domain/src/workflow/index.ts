export * from './editWorkflow';
export * from './queries';
export * from './validateWorkflow';
export * from './workflowStatus';
