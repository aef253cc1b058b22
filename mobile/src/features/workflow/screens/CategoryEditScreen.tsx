import {buildFieldUpdate, type TicketCategory} from '@servitakt/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {useToggle} from '@app/hooks/useToggle';
import type {ScreenProps} from '@app/navigation/routes';
import {useOnlineCommand, useRecord} from '@app/sync';
import {CategoryForm} from '../components/category-form';

export function CategoryEditScreen({
  route,
}: ScreenProps<'CategoryEdit'>): ReactElement {
  const {t} = useTranslation();
  const id = route.params.categoryId;
  const runCommand = useOnlineCommand();
  const confirmation = useToggle();
  const state = useRecord('ticketCategories', id);
  // The edit is compared with the version it started from, not with later updates.
  const [category, setCategory] = useState<TicketCategory | null>(null);
  if (!category && state.record) setCategory(state.record);

  async function deleteCategory(onDeleted: () => void): Promise<void> {
    if (await runCommand('deleteTicketCategory', {id})) onDeleted();
  }

  if (!category) {
    return (
      <MissingRecordScreen title={t('workflow.editCategory')} state={state} />
    );
  }
  return (
    <CategoryForm
      category={category}
      onSave={fields =>
        runCommand('updateTicketCategory', buildFieldUpdate(category, fields))
      }
      renderFooter={leaveScreen => (
        <>
          <Button
            label={t('workflow.deleteCategory')}
            icon={Trash}
            variant="danger"
            onPress={confirmation.open}
          />
          {confirmation.isOpen && (
            <ConfirmSheet
              title={t('workflow.deleteTitle', {name: category.name})}
              message={t('workflow.deleteCategoryMessage')}
              confirmLabel={t('workflow.deleteCategory')}
              onConfirm={() => void deleteCategory(leaveScreen)}
              onClose={confirmation.close}
            />
          )}
        </>
      )}
    />
  );
}
