import {buildFieldUpdate, userFieldsSchema, type User} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {decimalTextSchema} from '@app/i18n/decimalTextSchema';
import {useLanguage} from '@app/i18n/useFormat';
import {useConfirmedCommand} from '../../hooks/useConfirmedCommand';
import {UserDepartmentField} from '../department-field/UserDepartmentField';
import {RoleField} from '../role-field';
import {SkillsField} from '../skills-field';
import {WorkingHoursField} from '../working-hours-field';
import {HolidayStateField} from './HolidayStateField';

const formSchema = userFieldsSchema.extend({
  weeklyCapacityH: decimalTextSchema.pipe(
    userFieldsSchema.shape.weeklyCapacityH,
  ),
});

export function UserForm({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const runCommand = useConfirmedCommand();
  // Conflicts are detected against the values that the edit started from.
  const [baseUser] = useState(user);
  const form = useSchemaForm(formSchema, {
    ...baseUser,
    weeklyCapacityH: baseUser.weeklyCapacityH.toLocaleString(language),
  });
  const {control} = form;
  const role = useController({control, name: 'role'}).field;
  const department = useController({control, name: 'departmentId'}).field;
  const workingHours = useController({control, name: 'workingHours'}).field;
  const state = useController({control, name: 'state'}).field;

  return (
    <FormScreen
      title={t('organisation.editUser')}
      form={form}
      onSave={fields =>
        runCommand(
          'updateUser',
          buildFieldUpdate(baseUser, fields),
          t('organisation.saved'),
        )
      }>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        kind="name"
      />
      <RoleField
        role={role.value}
        hint={
          role.value === baseUser.role
            ? undefined
            : t('organisation.roleChangeHint')
        }
        onChange={role.onChange}
      />
      <UserDepartmentField
        role={role.value}
        departmentId={department.value}
        onChange={department.onChange}
      />
      <SkillsField
        control={control}
        name="skills"
        label={t('records.fields.skills')}
      />
      <TextField
        control={control}
        name="weeklyCapacityH"
        label={t('records.fields.weeklyCapacityH')}
        inputMode="decimal"
      />
      <WorkingHoursField
        workingHours={workingHours.value}
        onChange={workingHours.onChange}
      />
      <HolidayStateField state={state.value} onChange={state.onChange} />
    </FormScreen>
  );
}
