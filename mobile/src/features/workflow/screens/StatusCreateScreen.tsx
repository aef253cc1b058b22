import {addStatus} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useOnlineCommand} from '@app/sync';
import {StatusForm} from '../components/status-form';
import {findEditFailure} from '../findEditFailure';
import {useWorkflow} from '../hooks/useWorkflow';

export function StatusCreateScreen(): ReactElement {
  const {t} = useTranslation();
  const runCommand = useOnlineCommand();
  const workflow = useWorkflow();
  const [id] = useState(useDependencies().device.generateId);
  // The listener may deliver the new status before the screen closes.
  const statuses = workflow.rows.filter(status => status.id !== id);

  if (statuses.length === 0) {
    return (
      <MissingRecordScreen title={t('workflow.newStatus')} state={workflow} />
    );
  }
  return (
    <StatusForm
      isNew
      initialValues={{
        name: '',
        color: 'neutral',
        isClosed: false,
        pausesSla: false,
        allowedPrevious: statuses
          .filter(({isClosed}) => !isClosed)
          .map(status => status.id),
        allowedNext: statuses
          .filter(({isClosed}) => isClosed)
          .map(status => status.id),
      }}
      otherStatuses={statuses}
      findFailure={fields =>
        findEditFailure({id, name: fields.name}, () =>
          addStatus(statuses, id, fields),
        )
      }
      onSave={fields => runCommand('createWorkflowStatus', {...fields, id})}
    />
  );
}
