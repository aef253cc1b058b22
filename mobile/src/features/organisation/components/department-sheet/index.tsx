import {
  buildFieldUpdate,
  departmentFieldsSchema,
  listDescendants,
  type Department,
} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '@app/components/field/TextField';
import {FormSheet} from '@app/components/sheet/FormSheet';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useOnlineCommand} from '@app/sync';
import {useDepartments} from '../../hooks/useDepartments';
import {DepartmentField} from '../department-field';

interface Props {
  /** Null adds a department. */
  department: Department | null;
  initialParentId: string | null;
  onClose: () => void;
}

/** Adds, renames or moves a department. */
export function DepartmentSheet({
  department,
  initialParentId,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {device} = useDependencies();
  const runCommand = useOnlineCommand();
  const departments = useDepartments();
  const [id] = useState(() => department?.id ?? device.generateId());
  const form = useSchemaForm(departmentFieldsSchema, {
    name: department?.name ?? '',
    parentId: initialParentId,
  });
  const parent = useController({control: form.control, name: 'parentId'}).field;
  const descendantIds = listDescendants(departments.rows, id).map(
    descendant => descendant.id,
  );

  return (
    <FormSheet
      title={t(
        department
          ? 'organisation.editDepartment'
          : 'organisation.newDepartment',
      )}
      form={form}
      onClose={onClose}
      onSave={fields =>
        department
          ? runCommand('updateDepartment', buildFieldUpdate(department, fields))
          : runCommand('createDepartment', {id, ...fields})
      }>
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        kind="name"
      />
      <DepartmentField
        label={t('records.fields.parentId')}
        noneLabel={t('organisation.topLevel')}
        hint={t('organisation.parentHint')}
        departmentId={parent.value}
        excludedIds={[id, ...descendantIds]}
        onChange={parent.onChange}
      />
    </FormSheet>
  );
}
