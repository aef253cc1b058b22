export {FieldValue} from './components/field-value';
export {
  getFieldLabel,
  isDisplayedField,
  listDisplayedFields,
  type DisplayedField,
} from './fieldLabels';
