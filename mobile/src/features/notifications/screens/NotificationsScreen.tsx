import {buildQuery, isUnread, notificationQueries} from '@servitakt/domain';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {IconButton} from '@app/components/icon-button';
import {PagedList} from '@app/components/paged-list';
import {PermissionCard} from '@app/components/permission-card';
import {Screen} from '@app/components/screen';
import {Section} from '@app/components/section';
import {useNow} from '@app/hooks/useNow';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecords} from '@app/sync';
import {NotificationCard} from '../components/notification-card';
import {useNotificationSettings} from '../hooks/useNotificationSettings';
import {useUnreadNotifications} from '../hooks/useUnreadNotifications';

const INBOX_QUERY = buildQuery(notificationQueries.inbox, {pageSize: 25});

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const notifications = useRecords(INBOX_QUERY);
  const {settings, saveSettings} = useNotificationSettings();
  const [newestUnread] = useUnreadNotifications().rows;
  // The limit comes from the server's clock, so the phone's cannot hide a later notification.
  const markAllAction = newestUnread && {
    label: t('notifications.markAllRead'),
    onPress: () => saveSettings({allReadAt: newestUnread.createdAt + 1}),
  };

  return (
    <Screen
      title={t('notifications.title')}
      actions={
        <IconButton
          icon={Settings}
          label={t('notifications.settingsTitle')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }>
      <PagedList
        list={notifications}
        header={
          <>
            <PermissionCard permission="notifications" icon={BellRing} />
            {notifications.rows.length > 0 && (
              <Section
                title={t('notifications.latest')}
                action={markAllAction}
              />
            )}
          </>
        }
        renderRow={notification => (
          <NotificationCard
            notification={notification}
            isUnread={isUnread(notification, settings)}
            now={now}
          />
        )}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            hint={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
