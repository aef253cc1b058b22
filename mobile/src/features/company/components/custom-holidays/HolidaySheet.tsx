import {customHolidaySchema, type CustomHoliday} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField} from '@app/components/date-sheet/DateField';
import {TextField} from '@app/components/field/TextField';
import {FormSheet} from '@app/components/sheet/FormSheet';
import {SwitchRow} from '@app/components/switch-row';
import {useSchemaForm} from '@app/hooks/useSchemaForm';

interface Props {
  onSave: (holiday: CustomHoliday) => Promise<boolean>;
  onClose: () => void;
}

export function HolidaySheet({onSave, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(customHolidaySchema, {
    name: '',
    day: '',
    isYearly: false,
  });
  const {control} = form;
  const isYearly = useController({control, name: 'isYearly'}).field;
  return (
    <FormSheet
      title={t('company.addHoliday')}
      form={form}
      onSave={onSave}
      onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('company.holidayPlaceholder')}
      />
      <DateField control={control} name="day" label={t('records.fields.day')} />
      <SwitchRow
        label={t('records.fields.isYearly')}
        isOn={isYearly.value}
        onChange={isYearly.onChange}
      />
    </FormSheet>
  );
}
