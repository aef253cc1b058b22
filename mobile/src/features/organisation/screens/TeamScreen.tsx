import type {User} from '@servitakt/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from '@app/components/avatar';
import {EmptyState} from '@app/components/empty-state';
import {Fab} from '@app/components/fab';
import {FilterChip, FilterChipRow} from '@app/components/filter-chips';
import {ListRow, RowGroup} from '@app/components/list-row';
import {ForbiddenScreen} from '@app/components/load-state/ForbiddenScreen';
import {PagedList} from '@app/components/paged-list';
import {Screen} from '@app/components/screen';
import {Section} from '@app/components/section';
import type {ScreenProps} from '@app/navigation/routes';
import {usePermission} from '@app/providers/AccountContext';
import {useRecords} from '@app/sync';
import {FAB_CLEARANCE} from '@app/theme';
import {InvitationList} from '../components/invitation-list';
import {useDepartments} from '../hooks/useDepartments';
import {buildStaffQuery, STAFF_INVITATIONS_QUERY} from '../queries';

export function TeamScreen({navigation}: ScreenProps<'Team'>): ReactElement {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const canManage = usePermission('manageUsers');
  const [isActiveShown, setIsActiveShown] = useState(true);
  const users = useRecords(canManage ? buildStaffQuery(isActiveShown) : null);
  const invitations = useRecords(canManage ? STAFF_INVITATIONS_QUERY : null);
  const {getDepartmentName} = useDepartments();
  const title = t('organisation.team');
  if (!canManage) return <ForbiddenScreen title={title} />;

  const describeUser = ({role, departmentId}: User): string =>
    [t(`common.roles.${role}`), getDepartmentName(departmentId)]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen title={title}>
      <FilterChipRow>
        <FilterChip
          label={t('records.fields.active')}
          isSelected={isActiveShown}
          onPress={() => setIsActiveShown(true)}
        />
        <FilterChip
          label={t('organisation.deactivated')}
          isSelected={!isActiveShown}
          onPress={() => setIsActiveShown(false)}
        />
      </FilterChipRow>
      <PagedList
        list={users}
        contentStyle={{paddingBottom: FAB_CLEARANCE + bottom}}
        header={
          isActiveShown && invitations.rows.length > 0 ? (
            <>
              <InvitationList invitations={invitations} />
              <Section title={t('organisation.members')} />
            </>
          ) : undefined
        }
        renderRow={user => (
          <RowGroup>
            <ListRow
              leading={<Avatar name={user.name} size={42} />}
              title={user.name}
              subtitle={describeUser(user)}
              onPress={() =>
                navigation.navigate('UserDetail', {userId: user.id})
              }
            />
          </RowGroup>
        )}
        empty={
          <EmptyState
            icon={UserCheck}
            title={t('organisation.noDeactivatedTitle')}
            hint={t('organisation.noDeactivatedHint')}
          />
        }
      />
      <Fab
        label={t('organisation.invite')}
        onPress={() => navigation.navigate('UserInvite')}
      />
    </Screen>
  );
}
