import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {useToggle} from '@app/hooks/useToggle';
import {useQueueEntries} from '@app/sync';
import {useEndSession} from '@app/sync/hooks/useEndSession';

export function SignOutButton(): ReactElement {
  const {t} = useTranslation();
  const endSession = useEndSession();
  const confirmation = useToggle();
  const unsentCount = useQueueEntries().filter(
    ({state}) => state.status !== 'acknowledged',
  ).length;

  return (
    <>
      <Button
        label={t('settings.signOut')}
        icon={LogOut}
        variant="secondary"
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          message={
            unsentCount > 0
              ? t('settings.signOutUnsent', {count: unsentCount})
              : t('settings.signOutMessage')
          }
          confirmLabel={t('settings.signOut')}
          onConfirm={() => void endSession('signedOut')}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
