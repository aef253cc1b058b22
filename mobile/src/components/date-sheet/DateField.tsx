import type {CalendarDay} from '@servitakt/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@app/i18n/useFormat';
import {useTheme} from '@app/theme';
import {Button} from '../button';
import {PickerField} from '../field/PickerField';
import {DateSheet, type DayLimits} from '.';

interface Props<Values extends FieldValues, Output> extends DayLimits {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, CalendarDay | null>;
  label: string;
  hint?: string;
  placeholder?: string;
  /** Offers a button that sets the value to null. */
  isClearable?: boolean;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  placeholder,
  isClearable = false,
  ...limits
}: Props<Values, Output>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useFormat();
  const {field, fieldState} = useController({control, name});
  const value = field.value as CalendarDay | null;
  const day = value === '' ? null : value;
  return (
    <PickerField
      label={label}
      value={day && formatDate(day)}
      placeholder={placeholder ?? t('common.choose')}
      leading={<CalendarDays size={18} color={colors.secondaryText} />}
      hint={hint}
      error={fieldState.error?.message}
      renderSheet={close => (
        <DateSheet
          {...limits}
          title={label}
          selectedDay={day}
          onSelect={field.onChange}
          onClose={close}
          footer={
            isClearable &&
            day && (
              <Button
                label={t('common.clearDate')}
                variant="secondary"
                onPress={() => {
                  close();
                  field.onChange(null);
                }}
              />
            )
          }
        />
      )}
    />
  );
}
