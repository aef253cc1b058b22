export {CompanyScreen} from './screens/CompanyScreen';
export {HolidaysScreen} from './screens/HolidaysScreen';
