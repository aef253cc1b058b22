import {germanStateSchema, type GermanState} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerField} from '@app/components/field/PickerField';
import {OptionSheet} from '@app/components/sheet/OptionSheet';

interface Props {
  /** Null follows the company's state. */
  state: GermanState | null;
  onChange: (state: GermanState | null) => void;
}

export function HolidayStateField({state, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const getLabel = (value: GermanState | null): string =>
    t(value ? `common.states.${value}` : 'organisation.companyState');
  return (
    <PickerField
      label={t('common.state')}
      value={getLabel(state)}
      placeholder={t('common.choose')}
      hint={t('common.stateHint')}
      renderSheet={close => (
        <OptionSheet
          title={t('common.state')}
          options={[null, ...germanStateSchema.options].map(value => ({
            value,
            label: getLabel(value),
          }))}
          selectedValue={state}
          onSelect={onChange}
          onClose={close}
        />
      )}
    />
  );
}
