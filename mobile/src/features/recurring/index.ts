export {
  RecurringCreateScreen,
  RecurringEditScreen,
} from './screens/RecurringFormScreens';
export {RecurringTicketsScreen} from './screens/RecurringTicketsScreen';
