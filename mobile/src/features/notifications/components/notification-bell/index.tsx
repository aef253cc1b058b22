import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '@app/components/icon-button';
import {Text} from '@app/components/text';
import {
  MAX_UNREAD_COUNT,
  useUnreadNotifications,
} from '../../hooks/useUnreadNotifications';
import {useStyles} from './styles';

export function NotificationBell(): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotifications().rows.length;
  const total =
    unreadCount > MAX_UNREAD_COUNT
      ? `${MAX_UNREAD_COUNT}+`
      : String(unreadCount);
  return (
    <View>
      <IconButton
        icon={Bell}
        label={
          unreadCount > 0
            ? t('notifications.bellUnread', {total})
            : t('notifications.title')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="chip" color="onAccent" maxFontSizeMultiplier={1.2}>
            {total}
          </Text>
        </View>
      )}
    </View>
  );
}
