import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useRecord} from '@app/sync';
import {SUMMARY_ALERT_ID} from './useDeviceAlerts';
import {useNotificationActions} from './useNotificationActions';

/** Opens the subject of a tapped device notification, or the notification centre if it has none. */
export function useNotificationTaps(): void {
  const {device} = useDependencies();
  const navigation = useNavigation();
  const {openNotification} = useNotificationActions();
  const [tappedId, setTappedId] = useState<string | null>(null);
  const {record, status} = useRecord(
    'notifications',
    tappedId === SUMMARY_ALERT_ID ? null : tappedId,
  );

  useEffect(() => device.watchNotificationTaps(setTappedId), [device]);

  const openTapped = useEffectEvent(() => {
    if (record) openNotification(record);
    else navigation.navigate('Notifications');
    setTappedId(null);
  });
  useEffect(() => {
    if (tappedId !== null && status !== 'loading') openTapped();
  }, [tappedId, status]);
}
