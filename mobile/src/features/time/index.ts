export {TimeScreen} from './screens/TimeScreen';
