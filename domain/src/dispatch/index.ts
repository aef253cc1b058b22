export * from './availability';
export * from './dispatchDecision';
export * from './planDispatch';
export * from './scoreCandidates';
