export {ContactDetailScreen} from './screens/ContactDetailScreen';
export {CustomerDetailScreen} from './screens/CustomerDetailScreen';
