import {germanStateSchema, type GermanState} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {OptionSheet} from '../sheet/OptionSheet';
import {PickerField} from './PickerField';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, GermanState | null>;
}

/** Picks one of the 16 German states. */
export function StateField<Values extends FieldValues, Output>({
  control,
  name,
}: Props<Values, Output>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const state = field.value as GermanState | null | undefined;
  return (
    <PickerField
      label={t('common.state')}
      value={state && t(`common.states.${state}`)}
      placeholder={t('common.choose')}
      hint={t('common.stateHint')}
      error={fieldState.error?.message}
      renderSheet={close => (
        <OptionSheet
          title={t('common.state')}
          options={germanStateSchema.options.map(value => ({
            value,
            label: t(`common.states.${value}`),
          }))}
          selectedValue={state}
          onSelect={field.onChange}
          onClose={close}
        />
      )}
    />
  );
}
