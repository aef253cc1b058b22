import type {Permission} from '@servitakt/domain';
import type {ParseKeys} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ForbiddenScreen} from '@app/components/load-state/ForbiddenScreen';
import {usePermission} from '@app/providers/AccountContext';

interface Props {
  permission: Permission;
  titleKey: ParseKeys;
  children: ReactElement;
}

/** A `screenLayout` that shows "no access" to a role without `permission`. */
export function PermissionGate({
  permission,
  titleKey,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  return usePermission(permission) ? (
    children
  ) : (
    <ForbiddenScreen title={t(titleKey)} />
  );
}
