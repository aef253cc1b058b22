import type {ReactElement} from 'react';
import {OPEN_CALLBACKS_QUERY} from '@app/features/callbacks';
import {
  useDeviceAlerts,
  useNotificationTaps,
} from '@app/features/notifications';
import {useApplyPreferences} from '@app/features/settings';
import {useProblemToasts} from '@app/features/sync';
import {TicketPrefetch} from '@app/features/tickets';
import {useRecords} from '@app/sync';

/** Work that runs on every screen while a staff member is signed in. It renders nothing visible. */
export function BackgroundTasks(): ReactElement {
  useApplyPreferences();
  useDeviceAlerts();
  useNotificationTaps();
  useProblemToasts();
  // Keeps the open callbacks on the device.
  useRecords(OPEN_CALLBACKS_QUERY);
  return <TicketPrefetch />;
}
