export {HomeScreen} from './screens/HomeScreen';
export {TicketsAtRiskScreen} from './screens/TicketsAtRiskScreen';
