import {
  INVITATION_VALIDITY_DAYS,
  invitationFieldsSchema,
} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {ForbiddenScreen} from '@app/components/load-state/ForbiddenScreen';
import {Notice} from '@app/components/notice';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {usePermission} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {UserDepartmentField} from '../components/department-field/UserDepartmentField';
import {RoleField} from '../components/role-field';
import {useConfirmedCommand} from '../hooks/useConfirmedCommand';

export function UserInviteScreen(): ReactElement {
  const {t} = useTranslation();
  const {device} = useDependencies();
  const canManage = usePermission('manageUsers');
  const runCommand = useConfirmedCommand();
  const [id] = useState(device.generateId);
  const form = useSchemaForm(invitationFieldsSchema, {
    name: '',
    email: '',
    role: 'technician',
    departmentId: null,
  });
  const {control} = form;
  const role = useController({control, name: 'role'}).field;
  const department = useController({control, name: 'departmentId'}).field;
  const title = t('organisation.invite');
  if (!canManage) return <ForbiddenScreen title={title} />;

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel={t('organisation.sendInvitation')}
      onSave={fields =>
        runCommand(
          'inviteUser',
          {id, ...fields},
          t('organisation.invitationSent', {email: fields.email}),
        )
      }>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        kind="name"
      />
      <TextField
        control={control}
        name="email"
        label={t('common.email')}
        kind="email"
      />
      <RoleField role={role.value} onChange={role.onChange} />
      <UserDepartmentField
        role={role.value}
        departmentId={department.value}
        onChange={department.onChange}
      />
      <Notice
        tone="info"
        message={t('organisation.inviteNote', {days: INVITATION_VALIDITY_DAYS})}
      />
    </FormScreen>
  );
}
