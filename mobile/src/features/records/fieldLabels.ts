import type {TFunction} from 'i18next';
import {de} from '@app/i18n/de';

export type DisplayedField = keyof typeof de.records.fields;

/** Only fields with a translated label are shown to users; ids and derived fields have none. */
export function isDisplayedField(field: string): field is DisplayedField {
  return field in de.records.fields;
}

/** Returns the displayed fields of `values`, in the order of their labels in records.json. */
export function listDisplayedFields(values: object): DisplayedField[] {
  return Object.keys(de.records.fields)
    .filter(isDisplayedField)
    .filter(field => field in values);
}

export function getFieldLabel(t: TFunction, field: DisplayedField): string {
  return t(`records.fields.${field}`);
}
