import {ASSIGNABLE_ROLES, type Role} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerField} from '@app/components/field/PickerField';
import {OptionSheet} from '@app/components/sheet/OptionSheet';

interface Props {
  role: Role;
  hint?: string;
  onChange: (role: Role) => void;
}

export function RoleField({role, hint, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <PickerField
      label={t('records.fields.role')}
      value={t(`common.roles.${role}`)}
      placeholder={t('common.choose')}
      hint={hint ?? t(`organisation.roleHints.${role}`)}
      isDisabled={!ASSIGNABLE_ROLES.includes(role)}
      renderSheet={close => (
        <OptionSheet
          title={t('records.fields.role')}
          options={ASSIGNABLE_ROLES.map(value => ({
            value,
            label: t(`common.roles.${value}`),
            hint: t(`organisation.roleHints.${value}`),
          }))}
          selectedValue={role}
          onSelect={onChange}
          onClose={close}
        />
      )}
    />
  );
}
