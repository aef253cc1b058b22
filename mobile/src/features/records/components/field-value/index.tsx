import {isInstantField, NO_DEPARTMENT} from '@servitakt/domain';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@app/i18n/useFormat';
import {getEnumGroup, getReferencedCollection} from '../../fieldKinds';
import {getValueFormatter} from '../../valueFormatters';
import {RecordName} from './RecordName';

const NO_VALUE = '–';

interface Props {
  collection?: string;
  field: string;
  value: unknown;
}

/** A stored value in the user's words. It renders text, so it belongs inside a `Text`. */
export function FieldValue({collection, field, value}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();

  if (value === null || value === undefined || value === '') return NO_VALUE;
  if (Array.isArray(value) && value.length === 0) return NO_VALUE;

  const formatValue = getValueFormatter(field);
  if (formatValue) return formatValue(value as never, t, format);
  if (Array.isArray(value)) {
    return value.map((item: unknown, index) => (
      <Fragment key={index}>
        {index > 0 && ', '}
        <FieldValue collection={collection} field={field} value={item} />
      </Fragment>
    ));
  }
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (typeof value === 'number') {
    if (isInstantField(field)) return format.formatDateTime(value);
    return field.endsWith('Minutes')
      ? t('common.hours', {duration: format.formatDuration(value)})
      : String(value);
  }
  if (typeof value !== 'string') return NO_VALUE;
  if (field.endsWith('Day')) return format.formatDate(value);

  const referencedCollection = getReferencedCollection(field);
  if (referencedCollection === 'departments' && value === NO_DEPARTMENT)
    return NO_VALUE;
  if (referencedCollection)
    return <RecordName collection={referencedCollection} id={value} />;
  const group = getEnumGroup(field, collection);
  return group
    ? t(`${group}.${value}`, {defaultValue: t('records.unavailable')})
    : value;
}
