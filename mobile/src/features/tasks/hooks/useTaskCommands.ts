import {
  buildFieldUpdate,
  buildTicketTask,
  type Task,
  type TaskFields,
  type Ticket,
} from '@servitakt/domain';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {
  predictCreate,
  predictDelete,
  predictUpdate,
  useSubmit,
} from '@app/sync';

/** Each function resolves to whether the command was queued. */
interface TaskCommands {
  createTask: (ticket: Ticket, title: string) => Promise<boolean>;
  updateTask: (task: Task, values: Partial<TaskFields>) => Promise<boolean>;
  deleteTask: (task: Task) => Promise<boolean>;
}

export function useTaskCommands(): TaskCommands {
  const {tenantId} = useCurrentUser();
  const {device} = useDependencies();
  const {submitCommand} = useSubmit();
  return {
    createTask(ticket, title) {
      const payload = {id: device.generateId(), ticketId: ticket.id, title};
      return submitCommand('createTask', payload, {
        label: title,
        predict: () => [
          predictCreate('tasks', tenantId, buildTicketTask(payload, ticket)),
        ],
      });
    },
    updateTask: (task, values) =>
      submitCommand('updateTask', buildFieldUpdate(task, values), {
        label: task.title,
        predict: () => [predictUpdate('tasks', task, values)],
      }),
    deleteTask: task =>
      submitCommand(
        'deleteTask',
        {id: task.id},
        {label: task.title, predict: () => [predictDelete('tasks', task)]},
      ),
  };
}
