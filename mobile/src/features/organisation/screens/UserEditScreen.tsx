import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ForbiddenScreen} from '@app/components/load-state/ForbiddenScreen';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import type {ScreenProps} from '@app/navigation/routes';
import {usePermission} from '@app/providers/AccountContext';
import {useRecord} from '@app/sync';
import {UserForm} from '../components/user-form';

export function UserEditScreen({route}: ScreenProps<'UserEdit'>): ReactElement {
  const {t} = useTranslation();
  const canManage = usePermission('manageUsers');
  const state = useRecord('users', route.params.userId);
  const title = t('organisation.editUser');
  if (!canManage) return <ForbiddenScreen title={title} />;
  if (!state.record) return <MissingRecordScreen title={title} state={state} />;
  return <UserForm user={state.record} />;
}
