import {isChannelEnabled, type UserNotification} from '@servitakt/domain';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalNotification} from '@app/device/device';
import {useDevicePermission} from '@app/hooks/useDevicePermission';
import {useDependencies} from '@app/providers/DependenciesContext';
import {ArrivalTracker} from '../ArrivalTracker';
import {useDescribeNotification} from './useDescribeNotification';
import {useNotificationSettings} from './useNotificationSettings';
import {useUnreadNotifications} from './useUnreadNotifications';

/** More arrivals at once, as after a reconnect, become one summary. */
const MAX_SINGLE_ALERT_COUNT = 3;

export const SUMMARY_ALERT_ID = 'summary';

/** Shows the notifications that arrive while the app runs as local device notifications. */
export function useDeviceAlerts(): void {
  const {t} = useTranslation();
  const {device} = useDependencies();
  const {status} = useDevicePermission('notifications');
  const {settings} = useNotificationSettings();
  const {rows, isLive} = useUnreadNotifications();
  const describeNotification = useDescribeNotification();
  const [tracker] = useState(() => new ArrivalTracker());

  const showAlerts = useEffectEvent((arrivals: UserNotification[]) => {
    if (status !== 'granted') return;
    const alerts: LocalNotification[] = arrivals
      .filter(({content}) => isChannelEnabled(settings, 'device', content.kind))
      .map(({id, content}) => ({id, ...describeNotification(content)}));
    const summary = {
      id: SUMMARY_ALERT_ID,
      title: t('notifications.title'),
      body: t('notifications.summary', {count: alerts.length}),
    };
    for (const alert of alerts.length > MAX_SINGLE_ALERT_COUNT
      ? [summary]
      : alerts)
      void device.showNotification(alert);
  });

  useEffect(() => {
    if (isLive) showAlerts(tracker.takeArrivals(rows));
  }, [isLive, rows, tracker]);

  // Alerts name customer data, so they end with the session.
  useEffect(() => () => void device.dismissNotifications(), [device]);
}
