import type {UserNotification} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '@app/components/card';
import {IconTile} from '@app/components/icon-tile';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {useFormat} from '@app/i18n/useFormat';
import {KIND_APPEARANCE} from '../../appearance';
import {useDescribeNotification} from '../../hooks/useDescribeNotification';
import {useNotificationActions} from '../../hooks/useNotificationActions';
import {useStyles} from './styles';

interface Props {
  notification: UserNotification;
  isUnread: boolean;
  now: number;
}

export function NotificationCard({
  notification,
  isUnread,
  now,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatAge} = useFormat();
  const {markRead, openNotification} = useNotificationActions();
  const {title, body} = useDescribeNotification()(notification.content);
  const {icon, tone} = KIND_APPEARANCE[notification.content.kind];

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => openNotification(notification)}
        style={[styles.link, !isUnread && styles.readLink]}>
        <IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />
        <View style={styles.texts}>
          <Text variant={isUnread ? 'strong' : 'body'} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {body}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatAge(notification.createdAt, now)}
          </Text>
        </View>
      </Touchable>
      {isUnread && (
        <Touchable
          aria-label={t('notifications.markRead')}
          onPress={() => markRead(notification)}
          style={styles.readButton}>
          <View style={styles.dot} />
        </Touchable>
      )}
    </Card>
  );
}
