export {ContactPickerSheet} from './components/contact-picker-sheet';
export {ContactCreateSheet} from './components/contact-create-sheet';
export {CustomerCreateSheet} from './components/customer-create-sheet';
export {CustomerPickerSheet} from './components/customer-picker-sheet';
export {describeCustomer} from './describeCustomer';
export {ALL_CUSTOMERS_QUERY, buildContactsQuery} from './queries';
export {CustomersScreen} from './screens/CustomersScreen';
