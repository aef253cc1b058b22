import {isAdminRole, type Role} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DepartmentField} from '.';

interface Props {
  role: Role;
  departmentId: string | null;
  onChange: (departmentId: string | null) => void;
}

/** Picks a user's department and says which customers they will see. */
export function UserDepartmentField({
  role,
  departmentId,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isScoped = departmentId !== null && !isAdminRole(role);
  return (
    <DepartmentField
      label={t('records.fields.departmentId')}
      noneLabel={t('organisation.noDepartment')}
      hint={t(
        isScoped ? 'organisation.seesDepartment' : 'organisation.seesAll',
      )}
      departmentId={departmentId}
      onChange={onChange}
    />
  );
}
