import {getFieldValue, type AuditEntry} from '@servitakt/domain';
import type {TFunction} from 'i18next';
import {listDisplayedFields, type DisplayedField} from '@app/features/records';

export interface FieldChange {
  field: DisplayedField;
  before: unknown;
  after: unknown;
}

export function getKindLabel(t: TFunction, entity: string): string {
  return t(`records.collections.${entity}`, {defaultValue: t('audit.record')});
}

/** Names the command or job. A derived entry names only what happened to its record. */
export function describeAction(
  t: TFunction,
  {cause, entity, action, isDerived}: AuditEntry,
): string {
  const defaultValue = t(`audit.actions.${action}`, {
    kind: getKindLabel(t, entity),
  });
  return isDerived
    ? defaultValue
    : t([`records.commands.${cause}`, `audit.causes.${cause}`], {defaultValue});
}

function isBlank(value: unknown): boolean {
  if (Array.isArray(value)) return value.length === 0;
  return value === undefined || value === null || value === '';
}

/** Returns the displayed fields of `entry` that have a value before or after the change. */
export function listFieldChanges({before, after}: AuditEntry): FieldChange[] {
  return listDisplayedFields({...before, ...after})
    .map(field => ({field, before: before?.[field], after: after?.[field]}))
    .filter(change => !isBlank(change.before) || !isBlank(change.after));
}

/** A history line repeats the change of its ticket. */
export function isTicketHistory({entity, after}: AuditEntry): boolean {
  return (
    entity === 'ticketEntries' &&
    getFieldValue(after ?? {}, 'kind') === 'history'
  );
}
