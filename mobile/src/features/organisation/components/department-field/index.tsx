import type {ReactElement} from 'react';
import {PickerField} from '@app/components/field/PickerField';
import {useDepartments} from '../../hooks/useDepartments';
import {DepartmentPickerSheet} from '../department-picker-sheet';

interface Props {
  label: string;
  noneLabel: string;
  hint?: string;
  departmentId: string | null;
  excludedIds?: readonly string[];
  onChange: (departmentId: string | null) => void;
}

export function DepartmentField({
  label,
  noneLabel,
  hint,
  departmentId,
  excludedIds,
  onChange,
}: Props): ReactElement {
  const {getDepartmentName} = useDepartments();
  return (
    <PickerField
      label={label}
      value={getDepartmentName(departmentId)}
      placeholder={noneLabel}
      hint={hint}
      renderSheet={close => (
        <DepartmentPickerSheet
          title={label}
          noneLabel={noneLabel}
          selectedId={departmentId}
          excludedIds={excludedIds}
          onSelect={onChange}
          onClose={close}
        />
      )}
    />
  );
}
