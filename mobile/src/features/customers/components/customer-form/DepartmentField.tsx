import {NO_DEPARTMENT} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PickerField} from '@app/components/field/PickerField';
import {Notice} from '@app/components/notice';
import {
  DepartmentPickerSheet,
  useDepartments,
} from '@app/features/organisation';
import type {CustomerFormControl} from '../../customerFormSchema';

export function DepartmentField({
  control,
  isNewCustomer,
}: {
  control: CustomerFormControl;
  isNewCustomer: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {getDepartmentName} = useDepartments();
  const {field, fieldState} = useController({control, name: 'departmentId'});
  const selectedId = field.value === NO_DEPARTMENT ? null : field.value;
  return (
    <>
      <PickerField
        label={t('records.fields.departmentId')}
        value={getDepartmentName(selectedId)}
        placeholder={t('organisation.noDepartment')}
        hint={t(
          selectedId
            ? 'customers.departmentHint'
            : 'customers.noDepartmentHint',
        )}
        renderSheet={close => (
          <DepartmentPickerSheet
            selectedId={selectedId}
            onSelect={departmentId =>
              field.onChange(departmentId ?? NO_DEPARTMENT)
            }
            onClose={close}
          />
        )}
      />
      {fieldState.isDirty && !isNewCustomer && (
        <Notice tone="info" message={t('customers.moveNotice')} />
      )}
    </>
  );
}
