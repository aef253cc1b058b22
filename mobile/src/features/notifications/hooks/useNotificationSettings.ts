import type {AlertChannel, NotificationSettings} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useRecord, useSubmit, type LoadStatus} from '@app/sync';

interface SettingsState {
  /** Null until the user has changed a default. */
  settings: NotificationSettings | null;
  status: LoadStatus;
  retry: () => void;
  saveSettings: (
    changes: Partial<Pick<NotificationSettings, AlertChannel | 'allReadAt'>>,
  ) => void;
}

export function useNotificationSettings(): SettingsState {
  const {t} = useTranslation();
  const {submitOwnRecord} = useSubmit();
  const {id, tenantId} = useCurrentUser();
  const {record, status, retry} = useRecord('notificationSettings', id);
  return {
    settings: record,
    status,
    retry,
    saveSettings: changes => {
      const now = Date.now();
      const current = record ?? {
        id,
        tenantId,
        ownerId: id,
        createdAt: now,
        device: {},
        mail: {},
      };
      void submitOwnRecord(
        'notificationSettings',
        {...current, ...changes, updatedAt: now},
        t('notifications.title'),
      );
    },
  };
}
