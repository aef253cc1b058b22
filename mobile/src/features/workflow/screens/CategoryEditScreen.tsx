import {buildFieldUpdate, type TicketCategory} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import type {ScreenProps} from '@app/navigation/routes';
import {useOnlineCommand, useRecord} from '@app/sync';
import {CategoryForm} from '../components/category-form';
import {DeleteCategoryButton} from '../components/delete-category-button';

export function CategoryEditScreen({
  route,
}: ScreenProps<'CategoryEdit'>): ReactElement {
  const {t} = useTranslation();
  const runCommand = useOnlineCommand();
  const state = useRecord('ticketCategories', route.params.categoryId);
  // The edit is compared with the version it started from, not with later updates.
  const [category, setCategory] = useState<TicketCategory | null>(null);
  if (!category && state.record) setCategory(state.record);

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
      footer={<DeleteCategoryButton category={category} />}
    />
  );
}
