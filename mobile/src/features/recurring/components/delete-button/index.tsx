import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {useLeaveForm} from '@app/components/form-screen/useLeaveForm';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {useToggle} from '@app/hooks/useToggle';
import {useOnlineCommand} from '@app/sync';

export function DeleteButton({templateId}: {templateId: string}): ReactElement {
  const {t} = useTranslation();
  const runCommand = useOnlineCommand();
  const leaveForm = useLeaveForm();
  const {isOpen, open, close} = useToggle();

  async function deleteTemplate(): Promise<void> {
    if (await runCommand('deleteRecurringTicket', {id: templateId}))
      leaveForm();
  }

  return (
    <>
      <Button
        label={t('common.delete')}
        icon={Trash}
        variant="danger"
        onPress={open}
      />
      {isOpen && (
        <ConfirmSheet
          title={t('recurring.deleteTitle')}
          message={t('recurring.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => void deleteTemplate()}
          onClose={close}
        />
      )}
    </>
  );
}
