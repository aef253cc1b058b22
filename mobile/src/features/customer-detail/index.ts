export {CustomerDetailScreen} from './screens/CustomerDetailScreen';
