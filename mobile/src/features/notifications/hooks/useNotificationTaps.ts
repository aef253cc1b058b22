import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useRecord} from '@app/sync';
import {SUMMARY_ALERT_ID} from './useDeviceAlerts';
import {useNotificationActions} from './useNotificationActions';

/** Opens the subject of a tapped device notification, or the notification centre if it has none. */
export function useNotificationTaps(): void {
  const {device} = useDependencies();
  const navigation = useNavigation();
  const {openNotification} = useNotificationActions();
  // Each tap is a new object, so a second tap on the same id counts.
  const [tap, setTap] = useState<{id: string} | null>(null);
  const handledTap = useRef(tap);
  const {record, status} = useRecord(
    'notifications',
    tap && tap.id !== SUMMARY_ALERT_ID ? tap.id : null,
  );

  useEffect(() => device.watchNotificationTaps(id => setTap({id})), [device]);

  const openTapped = useEffectEvent(() => {
    if (record) openNotification(record);
    else navigation.navigate('Notifications');
  });
  useEffect(() => {
    if (tap === handledTap.current || status === 'loading') return;
    handledTap.current = tap;
    openTapped();
  }, [tap, status]);
}
