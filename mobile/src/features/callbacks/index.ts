export {OPEN_CALLBACKS_QUERY} from './queries';
export {CallbackConvertScreen} from './screens/CallbackConvertScreen';
export {CallbackDetailScreen} from './screens/CallbackDetailScreen';
export {
  CallbackCreateScreen,
  CallbackEditScreen,
} from './screens/CallbackFormScreens';
export {CallbacksScreen} from './screens/CallbacksScreen';
