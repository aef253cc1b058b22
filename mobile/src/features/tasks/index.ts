export {TaskComposer} from './components/task-composer';
export {TaskList} from './components/task-list';
export {TaskPrefetch} from './components/task-prefetch';
export {useTaskTabLabel} from './hooks/useTaskTabLabel';
export {TaskScreen} from './screens/TaskScreen';
