import {
  isInstantField,
  NO_DEPARTMENT,
  type WorkingHours,
} from '@servitakt/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {describeWorkingHours} from '@app/i18n/describeWorkingHours';
import {useFormat} from '@app/i18n/useFormat';
import {useRecord} from '@app/sync';
import {formatListValue} from '../../formatListValue';

const COLLECTION_BY_FIELD = {
  assigneeId: 'users',
  contactId: 'contacts',
  customerId: 'customers',
  departmentId: 'departments',
  parentId: 'departments',
  statusId: 'workflowStatuses',
  successorId: 'users',
} as const;

/** The translation group that names each value of an enum field. */
const GROUP_BY_FIELD: Record<string, string> = {
  language: 'common.languages',
  plan: 'common.plans',
  requestedPlan: 'common.plans',
  priority: 'tickets.priorities',
  role: 'common.roles',
  state: 'common.states',
  theme: 'settings.themes',
  type: 'customers.types',
};

type ReferenceField = keyof typeof COLLECTION_BY_FIELD;

function isReferenceField(field: string): field is ReferenceField {
  return field in COLLECTION_BY_FIELD;
}

function RecordName({field, id}: {field: ReferenceField; id: string}): string {
  const {t} = useTranslation();
  const {record, status} = useRecord(COLLECTION_BY_FIELD[field], id);
  return (
    record?.name ?? (status === 'loading' ? '…' : t('records.unavailable'))
  );
}

/** A stored value in the user's words. It renders text, so it belongs inside a `Text`. */
export function FieldValue({
  field,
  value,
}: {
  field: string;
  value: unknown;
}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime, formatDuration} = useFormat();

  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (typeof value === 'number') {
    if (isInstantField(field)) return formatDateTime(value);
    return field.endsWith('Minutes')
      ? t('common.hours', {duration: formatDuration(value)})
      : String(value);
  }
  if (field === 'workingHours' && value)
    return describeWorkingHours(t, value as WorkingHours);
  if (Array.isArray(value) && value.length > 0)
    return formatListValue(field, value);
  if (
    typeof value !== 'string' ||
    value === '' ||
    (field === 'departmentId' && value === NO_DEPARTMENT)
  )
    return '–';
  if (isReferenceField(field)) return <RecordName field={field} id={value} />;
  const group = GROUP_BY_FIELD[field];
  return group ? t(`${group}.${value}`, {defaultValue: value}) : value;
}
