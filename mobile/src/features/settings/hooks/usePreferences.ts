import type {DisplayPreferences} from '@servitakt/domain';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useDisplayStore} from '@app/store/display.store';
import {useRecord, useSubmit} from '@app/sync';

/** Applies the user's stored language and theme to this device. */
export function useApplyPreferences(): void {
  const {record} = useRecord('preferences', useCurrentUser().id);
  const language = record?.language;
  const theme = record?.theme;
  useEffect(() => {
    if (language && theme) useDisplayStore.setState({language, theme});
  }, [language, theme]);
}

export function useSavePreferences(): (
  changes: Partial<DisplayPreferences>,
) => void {
  const {t} = useTranslation();
  const {submitOwnRecord} = useSubmit();
  const {id, tenantId} = useCurrentUser();
  const {record} = useRecord('preferences', id);

  return changes => {
    const {language, theme} = useDisplayStore.getState();
    const now = Date.now();
    void submitOwnRecord(
      'preferences',
      {
        id,
        tenantId,
        ownerId: id,
        createdAt: record?.createdAt ?? now,
        updatedAt: now,
        language,
        theme,
        ...changes,
      },
      t('settings.display'),
    );
  };
}
