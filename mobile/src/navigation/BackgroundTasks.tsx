import type {ReactElement} from 'react';
import {
  useDeviceAlerts,
  useNotificationTaps,
} from '@app/features/notifications';
import {useApplyPreferences} from '@app/features/settings';
import {useProblemToasts} from '@app/features/sync';
import {TicketPrefetch} from '@app/features/tickets';

/** Work that runs on every screen while a user is signed in. It renders nothing visible. */
export function BackgroundTasks(): ReactElement {
  useApplyPreferences();
  useDeviceAlerts();
  useNotificationTaps();
  useProblemToasts();
  return <TicketPrefetch />;
}
