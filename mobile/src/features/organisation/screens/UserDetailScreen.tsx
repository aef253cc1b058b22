import {buildQuery, ticketQueries} from '@servitakt/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, type Action} from '@app/components/action-bar';
import {RowGroup, ValueRow} from '@app/components/list-row';
import {ForbiddenScreen} from '@app/components/load-state/ForbiddenScreen';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {Screen, ScrollBody} from '@app/components/screen';
import {Section} from '@app/components/section';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {useOpenLink} from '@app/hooks/useOpenLink';
import {useToggle} from '@app/hooks/useToggle';
import type {ScreenProps} from '@app/navigation/routes';
import {usePermission} from '@app/providers/AccountContext';
import {formatCount, useRecord, useTotals} from '@app/sync';
import {DeactivateSheet} from '../components/deactivate-sheet';
import {UserSummary} from '../components/user-summary';
import {WeekTable} from '../components/working-hours-field/WeekTable';
import {useConfirmedCommand} from '../hooks/useConfirmedCommand';
import {useDepartments} from '../hooks/useDepartments';

export function UserDetailScreen({
  navigation,
  route,
}: ScreenProps<'UserDetail'>): ReactElement {
  const {t} = useTranslation();
  const {userId} = route.params;
  const canManage = usePermission('manageUsers');
  const runCommand = useConfirmedCommand();
  const {writeMail} = useOpenLink();
  const {getDepartmentName} = useDepartments();
  const revocation = useToggle();
  const deactivation = useToggle();
  const state = useRecord('users', userId);
  const openTickets = useTotals(
    buildQuery(ticketQueries.tickets, {
      equals: {assigneeId: userId, isClosed: false},
    }),
  );
  const user = state.record;
  const title = t('organisation.user');
  if (!canManage) return <ForbiddenScreen title={title} />;
  if (!user) return <MissingRecordScreen title={title} state={state} />;

  const {name} = user;
  const actions: Action[] = [
    {
      icon: Pencil,
      label: t('organisation.edit'),
      onPress: () => navigation.navigate('UserEdit', {userId}),
    },
    {
      icon: Mail,
      label: t('common.email'),
      onPress: () => writeMail(user.email),
    },
    {
      icon: LogOut,
      label: t('settings.signOut'),
      onPress: user.active ? revocation.open : undefined,
    },
    user.active
      ? {
          icon: UserX,
          label: t('organisation.deactivate'),
          onPress: deactivation.open,
        }
      : {
          icon: UserCheck,
          label: t('organisation.reactivate'),
          onPress: () =>
            void runCommand(
              'reactivateUser',
              {id: userId},
              t('organisation.userReactivated', {name}),
            ),
        },
  ];

  return (
    <Screen title={title}>
      <ScrollBody>
        <UserSummary user={user} openTicketCount={formatCount(openTickets)} />
        <ActionBar actions={actions} />
        <RowGroup>
          <ValueRow label={t('records.fields.departmentId')}>
            {getDepartmentName(user.departmentId) ??
              t('organisation.noDepartment')}
          </ValueRow>
          <ValueRow label={t('common.state')}>
            {t(
              user.state
                ? `common.states.${user.state}`
                : 'organisation.companyState',
            )}
          </ValueRow>
        </RowGroup>
        <Section title={t('records.fields.workingHours')}>
          <WeekTable workingHours={user.workingHours} />
        </Section>
      </ScrollBody>
      {revocation.isOpen && (
        <ConfirmSheet
          title={t('settings.signOutEverywhereTitle')}
          message={t('organisation.revokeMessage', {name})}
          confirmLabel={t('settings.signOutEverywhere')}
          onConfirm={() =>
            void runCommand(
              'revokeUserSessions',
              {id: userId},
              t('organisation.sessionsRevoked', {name}),
            )
          }
          onClose={revocation.close}
        />
      )}
      {deactivation.isOpen && (
        <DeactivateSheet
          user={user}
          hasOpenTickets={openTickets?.count !== 0}
          onClose={deactivation.close}
        />
      )}
    </Screen>
  );
}
