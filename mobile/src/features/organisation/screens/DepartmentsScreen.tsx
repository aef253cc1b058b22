import type {Department} from '@servitakt/domain';
import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {Fab} from '@app/components/fab';
import {ListRow, RowGroup} from '@app/components/list-row';
import {LoadState} from '@app/components/load-state';
import {ForbiddenScreen} from '@app/components/load-state/ForbiddenScreen';
import {Notice} from '@app/components/notice';
import {Screen, ScrollBody} from '@app/components/screen';
import {useToggle} from '@app/hooks/useToggle';
import {usePermission} from '@app/providers/AccountContext';
import {DepartmentIcon} from '../components/department-icon';
import {DepartmentSheet} from '../components/department-sheet';
import {DepartmentMenu} from '../components/department-sheet/DepartmentMenu';
import {useActiveUsers} from '../hooks/useActiveUsers';
import {useDepartments} from '../hooks/useDepartments';

export function DepartmentsScreen(): ReactElement {
  const {t} = useTranslation();
  const canManage = usePermission('manageDepartments');
  const departments = useDepartments();
  const users = useActiveUsers();
  const creation = useToggle();
  const [selected, setSelected] = useState<Department | null>(null);
  const title = t('organisation.departments');
  if (!canManage) return <ForbiddenScreen title={title} />;

  const getMemberNames = (id: string): string =>
    users.rows
      .filter(({departmentId}) => departmentId === id)
      .map(({name}) => name)
      .join(', ');

  return (
    <Screen title={title}>
      <ScrollBody>
        {departments.rows.length > 0 ? (
          <>
            <RowGroup>
              {departments.rows.map(department => (
                <ListRow
                  key={department.id}
                  leading={<DepartmentIcon depth={department.depth} />}
                  title={department.name}
                  subtitle={getMemberNames(department.id)}
                  onPress={() => setSelected(department)}
                />
              ))}
            </RowGroup>
            <Notice tone="info" message={t('organisation.departmentsNote')} />
          </>
        ) : (
          <LoadState
            state={departments}
            empty={
              <EmptyState
                icon={Network}
                title={t('organisation.noDepartmentsTitle')}
                hint={t('organisation.noDepartmentsHint')}
                action={{
                  label: t('organisation.addDepartment'),
                  icon: Plus,
                  onPress: creation.open,
                }}
              />
            }
          />
        )}
      </ScrollBody>
      <Fab label={t('organisation.newDepartment')} onPress={creation.open} />
      {creation.isOpen && (
        <DepartmentSheet
          department={null}
          initialParentId={null}
          onClose={creation.close}
        />
      )}
      {selected && (
        <DepartmentMenu
          department={selected}
          onClose={() => setSelected(null)}
        />
      )}
    </Screen>
  );
}
