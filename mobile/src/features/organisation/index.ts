export {useActiveUsers} from './hooks/useActiveUsers';
