import type {PaidPlan} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {Sheet} from '@app/components/sheet';
import {Text} from '@app/components/text';
import {showToast} from '@app/components/toast-host/showToast';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useOnlineCommand} from '@app/sync';

export function RequestSheet({
  plan,
  onClose,
}: {
  plan: PaidPlan;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {email} = useCurrentUser();
  const runCommand = useOnlineCommand();
  const [isSending, setIsSending] = useState(false);

  async function sendRequest(): Promise<void> {
    setIsSending(true);
    const isAccepted = await runCommand('requestPlan', {plan});
    setIsSending(false);
    if (!isAccepted) return;
    showToast('success', t('plans.requestSent'));
    onClose();
  }

  return (
    <Sheet
      title={t('plans.request', {plan: t(`common.plans.${plan}`)})}
      onClose={onClose}>
      <Text color="secondaryText">{t('plans.requestHint', {email})}</Text>
      <Button
        label={t('plans.sendRequest')}
        variant="accent"
        isBusy={isSending}
        onPress={() => void sendRequest()}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}
