export {ArchivedChip} from './components/archived-chip';
export {ContactPickerSheet} from './components/contact-picker-sheet';
export {ContactRow} from './components/contact-row';
export {CustomerCreateSheet} from './components/customer-create-sheet';
export {CustomerPickerSheet} from './components/customer-picker-sheet';
export {CustomerRow} from './components/customer-row';
export {describeCustomer} from './describeCustomer';
export {useContactCommands} from './hooks/useContactCommands';
export {useCustomerCommands} from './hooks/useCustomerCommands';
export {useCustomerSearch} from './hooks/useCustomerSearch';
export {
  ALL_CUSTOMERS_QUERY,
  buildContactsQuery,
  buildMailDomainQuery,
  buildNameSuggestionQuery,
} from './queries';
export {ContactCreateScreen} from './screens/ContactCreateScreen';
export {ContactEditScreen} from './screens/ContactEditScreen';
export {CustomerCreateScreen} from './screens/CustomerCreateScreen';
export {CustomerEditScreen} from './screens/CustomerEditScreen';
export {CustomersScreen} from './screens/CustomersScreen';
