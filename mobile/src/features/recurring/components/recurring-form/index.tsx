import {
  addDays,
  getCalendarDay,
  getNextOccurrence,
  intervalSchema,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_NAME_LENGTH,
  type RecurringTicketFields,
} from '@servitakt/domain';
import type {ReactElement, ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField} from '@app/components/date-sheet/DateField';
import {Field} from '@app/components/field';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {RowGroup} from '@app/components/list-row';
import {SegmentedControl} from '@app/components/segmented-control';
import {SwitchRow} from '@app/components/switch-row';
import {useNow} from '@app/hooks/useNow';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useFormat} from '@app/i18n/useFormat';
import {
  recurringFormSchema,
  type RecurringFormValues,
} from '../../recurringForm';
import {ReferenceFields} from './ReferenceFields';

interface Props {
  title: string;
  initialFields: RecurringTicketFields;
  onSave: (fields: RecurringTicketFields) => Promise<boolean>;
  /** Follows the fields. */
  children?: ReactNode;
}

export function RecurringForm({
  title,
  initialFields,
  onSave,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const today = getCalendarDay(useNow());
  const initialValues = {
    ...initialFields,
    checklist: initialFields.checklist.join('\n'),
  };
  const form = useSchemaForm(recurringFormSchema, initialValues);
  const {control} = form;
  const values = {...initialValues, ...useWatch({control})};
  const firstDay = getNextOccurrence(values, today);
  const secondDay = getNextOccurrence(values, addDays(firstDay, 1));

  function changeValues(changes: Partial<RecurringFormValues>): void {
    form.setValues(changes, {shouldDirty: true});
  }

  return (
    <FormScreen title={title} form={form} onSave={onSave}>
      <TextField
        control={control}
        name="title"
        label={t('records.fields.title')}
        placeholder={t('recurring.titlePlaceholder')}
      />
      <Field label={t('records.fields.interval')}>
        <SegmentedControl
          options={intervalSchema.options.map(value => ({
            value,
            label: t(`recurring.units.${value}`),
          }))}
          value={values.interval}
          onChange={interval => changeValues({interval})}
        />
      </Field>
      <DateField
        control={control}
        name="startDay"
        label={t('records.fields.startDay')}
        hint={t('recurring.upcoming', {
          first: formatDate(firstDay),
          second: formatDate(secondDay),
        })}
      />
      <ReferenceFields {...values} onChange={changeValues} />
      <TextField
        control={control}
        name="description"
        label={t('records.fields.description')}
        kind="multiline"
      />
      <TextField
        control={control}
        name="checklist"
        label={t('records.fields.checklist')}
        hint={t('recurring.checklistHint', {
          maxCount: MAX_CHECKLIST_ITEM_COUNT,
          maxLength: MAX_NAME_LENGTH,
        })}
        kind="multiline"
      />
      <RowGroup>
        <SwitchRow
          label={t('records.fields.isPaused')}
          hint={t('recurring.pauseHint')}
          isOn={values.isPaused}
          onChange={isPaused => changeValues({isPaused})}
        />
      </RowGroup>
      {children}
    </FormScreen>
  );
}
