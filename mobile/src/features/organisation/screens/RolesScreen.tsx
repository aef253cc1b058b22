import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/notice';
import {Screen, ScrollBody} from '@app/components/screen';
import {
  PermissionTable,
  PermissionTableHeadings,
} from '../components/permission-table';

export function RolesScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('organisation.roles')}
      headerContent={<PermissionTableHeadings />}>
      <ScrollBody>
        <PermissionTable />
        <Notice tone="info" message={t('organisation.rolesNote')} />
      </ScrollBody>
    </Screen>
  );
}
