import type {WorkflowStatus} from '@servitakt/domain';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {useAnimatedRef} from 'react-native-reanimated';
import {Button} from '@app/components/button';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {Screen, ScrollBody} from '@app/components/screen';
import {SortableList} from '@app/components/sortable-list';
import {Text} from '@app/components/text';
import type {ScreenProps} from '@app/navigation/routes';
import {useOnlineCommand} from '@app/sync';
import {StatusRow} from '../components/status-row';
import {useWorkflow} from '../hooks/useWorkflow';

export function WorkflowScreen({
  navigation,
}: ScreenProps<'Workflow'>): ReactElement {
  const {t} = useTranslation();
  const workflow = useWorkflow();
  const runCommand = useOnlineCommand();
  const scrollRef = useAnimatedRef<ScrollView>();
  // The dropped order is shown until the server rejects it or delivers new rows.
  const [draft, setDraft] = useState<{
    baseRows: WorkflowStatus[];
    rows: WorkflowStatus[];
  } | null>(null);
  const statuses =
    draft?.baseRows === workflow.rows ? draft.rows : workflow.rows;

  async function saveOrder(rows: WorkflowStatus[]): Promise<void> {
    setDraft({baseRows: workflow.rows, rows});
    const isSaved = await runCommand('reorderWorkflowStatuses', {
      statusIds: rows.map(({id}) => id),
      baseStatusIds: statuses.map(({id}) => id),
    });
    if (!isSaved) setDraft(null);
  }

  if (statuses.length === 0)
    return <MissingRecordScreen title={t('workflow.title')} state={workflow} />;
  return (
    <Screen title={t('workflow.title')}>
      <ScrollBody ref={scrollRef}>
        <Text variant="caption" color="secondaryText">
          {t('workflow.intro')}
        </Text>
        <SortableList
          rows={statuses}
          getLabel={({name}) => name}
          scrollRef={scrollRef}
          onReorder={rows => void saveOrder(rows)}
          renderRow={status => (
            <StatusRow
              status={status}
              statuses={statuses}
              onPress={() =>
                navigation.navigate('StatusEdit', {statusId: status.id})
              }
            />
          )}
        />
        <Button
          label={t('workflow.addStatus')}
          icon={Plus}
          variant="accent"
          onPress={() => navigation.navigate('StatusCreate')}
        />
      </ScrollBody>
    </Screen>
  );
}
