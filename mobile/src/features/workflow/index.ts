export {useWorkflow} from './hooks/useWorkflow';
