import type {TicketCategory} from '@servitakt/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {useLeaveForm} from '@app/components/form-screen/useLeaveForm';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {useToggle} from '@app/hooks/useToggle';
import {useOnlineCommand} from '@app/sync';

export function DeleteCategoryButton({
  category: {id, name},
}: {
  category: TicketCategory;
}): ReactElement {
  const {t} = useTranslation();
  const runCommand = useOnlineCommand();
  const leaveForm = useLeaveForm();
  const confirmation = useToggle();

  async function deleteCategory(): Promise<void> {
    if (await runCommand('deleteTicketCategory', {id})) leaveForm();
  }

  return (
    <>
      <Button
        label={t('workflow.deleteCategory')}
        icon={Trash}
        variant="danger"
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('workflow.deleteTitle', {name})}
          message={t('workflow.deleteCategoryMessage')}
          confirmLabel={t('workflow.deleteCategory')}
          onConfirm={() => void deleteCategory()}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
