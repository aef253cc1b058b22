export {FieldValue} from './components/field-value';
export {getFieldLabel, isDisplayedField} from './fieldLabels';
