import {addDays, buildFieldUpdate, getCalendarDay} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {useInitialRecord} from '@app/hooks/useInitialRecord';
import {useNow} from '@app/hooks/useNow';
import type {ScreenProps} from '@app/navigation/routes';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useOnlineCommand, useRecord} from '@app/sync';
import {DeleteButton} from '../components/delete-button';
import {RecurringForm} from '../components/recurring-form';

export function RecurringCreateScreen(): ReactElement {
  const {t} = useTranslation();
  const runCommand = useOnlineCommand();
  const [id] = useState(useDependencies().device.generateId);
  const tomorrow = addDays(getCalendarDay(useNow()), 1);
  return (
    <RecurringForm
      title={t('recurring.new')}
      initialFields={{
        title: '',
        description: '',
        customerId: null,
        categoryId: null,
        assigneeId: null,
        priority: 'normal',
        interval: 'monthly',
        startDay: tomorrow,
        checklist: [],
        isPaused: false,
      }}
      onSave={fields => runCommand('createRecurringTicket', {...fields, id})}
    />
  );
}

export function RecurringEditScreen({
  route,
}: ScreenProps<'RecurringEdit'>): ReactElement {
  const {t} = useTranslation();
  const runCommand = useOnlineCommand();
  const state = useRecord('recurringTickets', route.params.templateId);
  const template = useInitialRecord(state.record);
  if (!template)
    return <MissingRecordScreen title={t('recurring.edit')} state={state} />;
  return (
    <RecurringForm
      title={t('recurring.edit')}
      initialFields={template}
      onSave={fields =>
        runCommand('updateRecurringTicket', buildFieldUpdate(template, fields))
      }>
      <DeleteButton templateId={template.id} />
    </RecurringForm>
  );
}
