export {NotificationBell} from './components/notification-bell';
export {useDeviceAlerts} from './hooks/useDeviceAlerts';
export {useNotificationTaps} from './hooks/useNotificationTaps';
export {NotificationSettingsScreen} from './screens/NotificationSettingsScreen';
export {NotificationsScreen} from './screens/NotificationsScreen';
