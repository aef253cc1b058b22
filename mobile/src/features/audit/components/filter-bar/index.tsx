import type {AuditEntry, CalendarDay} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {DateSheet} from '@app/components/date-sheet';
import {FilterChip, FilterChipRow} from '@app/components/filter-chips';
import {useFormat} from '@app/i18n/useFormat';
import {useRecord, type RecordList} from '@app/sync';
import {isFilterActive, type AuditFilter} from '../../auditFilter';
import {getKindLabel} from '../../describeEntry';
import {KindSheet, PersonSheet, RecordSheet} from './sheets';

type SheetName = 'person' | 'kind' | 'record' | 'fromDay' | 'untilDay';

interface Props {
  filter: AuditFilter;
  entries: RecordList<AuditEntry>;
  onChange: (filter: AuditFilter) => void;
}

export function FilterBar({filter, entries, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const {userId, entity, entityId, fromDay, untilDay} = filter;
  const user = useRecord('users', userId ?? null).record;
  const sheetProps = {
    filter,
    onChange: (values: AuditFilter) => onChange({...filter, ...values}),
    onClose: () => setOpenSheet(null),
  };

  const describeDay = (
    name: 'fromDay' | 'untilDay',
    day: CalendarDay | undefined,
  ): string | undefined => day && t(`audit.${name}`, {date: formatDate(day)});
  const chips: [SheetName, string, string | undefined][] = [
    [
      'person',
      t('audit.person'),
      userId === null ? t('audit.system') : user?.name,
    ],
    ['kind', t('audit.kind'), entity && getKindLabel(t, entity)],
    [
      'record',
      t('audit.record'),
      entityId && (entries.rows[0]?.entityLabel ?? t('audit.record')),
    ],
    ['fromDay', t('audit.from'), describeDay('fromDay', fromDay)],
    ['untilDay', t('audit.until'), describeDay('untilDay', untilDay)],
  ];

  return (
    <>
      <FilterChipRow>
        <FilterChip
          label={t('common.all')}
          isSelected={!isFilterActive(filter)}
          onPress={() => onChange({})}
        />
        {chips.map(([name, label, selection]) => (
          <FilterChip
            key={name}
            hasMenu
            label={selection ?? label}
            isSelected={selection !== undefined}
            onPress={() => setOpenSheet(name)}
          />
        ))}
      </FilterChipRow>
      {openSheet === 'person' && <PersonSheet {...sheetProps} />}
      {openSheet === 'kind' && <KindSheet {...sheetProps} />}
      {openSheet === 'record' && (
        <RecordSheet {...sheetProps} entries={entries} />
      )}
      {(openSheet === 'fromDay' || openSheet === 'untilDay') && (
        <DateSheet
          title={t(openSheet === 'fromDay' ? 'audit.from' : 'audit.until')}
          selectedDay={filter[openSheet] ?? null}
          minDay={openSheet === 'untilDay' ? fromDay : undefined}
          maxDay={openSheet === 'fromDay' ? untilDay : undefined}
          onSelect={day => sheetProps.onChange({[openSheet]: day})}
          onClose={sheetProps.onClose}
          footer={
            filter[openSheet] && (
              <Button
                label={t('common.clearDate')}
                variant="secondary"
                onPress={() => {
                  sheetProps.onClose();
                  sheetProps.onChange({[openSheet]: undefined});
                }}
              />
            )
          }
        />
      )}
    </>
  );
}
