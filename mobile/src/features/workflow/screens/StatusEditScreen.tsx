import {
  buildFieldUpdate,
  changeStatus,
  getStatusFields,
  type WorkflowStatus,
} from '@servitakt/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {useToggle} from '@app/hooks/useToggle';
import type {ScreenProps} from '@app/navigation/routes';
import {useOnlineCommand} from '@app/sync';
import {DeleteStatusSheet} from '../components/delete-status-sheet';
import {StatusForm} from '../components/status-form';
import {findEditFailure} from '../findEditFailure';
import {useWorkflow} from '../hooks/useWorkflow';

export function StatusEditScreen({
  route,
}: ScreenProps<'StatusEdit'>): ReactElement {
  const {t} = useTranslation();
  const {statusId} = route.params;
  const runCommand = useOnlineCommand();
  const workflow = useWorkflow();
  const deleteSheet = useToggle();
  // The edit is compared with the version it started from, not with later updates.
  const [baseStatuses, setBaseStatuses] = useState<WorkflowStatus[]>([]);
  const status = baseStatuses.find(({id}) => id === statusId);
  if (!status && workflow.rows.some(({id}) => id === statusId))
    setBaseStatuses(workflow.rows);

  if (!status) {
    return (
      <MissingRecordScreen title={t('workflow.editStatus')} state={workflow} />
    );
  }
  const baseFields = getStatusFields(baseStatuses, status);
  return (
    <StatusForm
      isNew={false}
      initialValues={baseFields}
      otherStatuses={baseStatuses.filter(({id}) => id !== statusId)}
      findFailure={fields =>
        findEditFailure(status, () =>
          changeStatus(baseStatuses, statusId, fields),
        )
      }
      onSave={fields =>
        runCommand(
          'updateWorkflowStatus',
          buildFieldUpdate({...baseFields, id: statusId}, fields),
        )
      }
      footer={
        <>
          <Button
            label={t('workflow.deleteStatus')}
            icon={Trash}
            variant="danger"
            onPress={deleteSheet.open}
          />
          {deleteSheet.isOpen && (
            <DeleteStatusSheet
              status={status}

              onClose={deleteSheet.close}
            />
          )}
        </>
      }
    />
  );
}
