export {AuthNavigator} from './AuthNavigator';
