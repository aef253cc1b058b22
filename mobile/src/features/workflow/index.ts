export {CategoryField} from './components/category-field';
export {useWorkflow} from './hooks/useWorkflow';
