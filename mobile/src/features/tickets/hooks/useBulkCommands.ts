import {
  canTakeAssignee,
  canTakeStatus,
  type Ticket,
  type User,
  type WorkflowStatus,
} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {showToast} from '@app/components/toast-host/showToast';
import {useWorkflow} from '@app/features/workflow';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useTicketCommands} from './useTicketCommands';

/** Each function queues one command per eligible ticket, and resolves to the tickets left unchanged. */
interface BulkCommands {
  changeStatuses: (status: WorkflowStatus) => Promise<Ticket[]>;
  changeAssignees: (assignee: User | null) => Promise<Ticket[]>;
}

export function useBulkCommands(tickets: Ticket[]): BulkCommands {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const statuses = useWorkflow().rows;
  const {changeStatus, updateTicket} = useTicketCommands();

  async function submitEach(
    kind: 'status' | 'assignee',
    isEligible: (ticket: Ticket) => boolean,
    submitChange: (ticket: Ticket) => Promise<boolean>,
  ): Promise<Ticket[]> {
    const eligible = tickets.filter(isEligible);
    const skipped = tickets.filter(ticket => !isEligible(ticket));
    for (const [index, ticket] of eligible.entries()) {
      // The user has been told the cause, which would repeat for each ticket.
      if (!(await submitChange(ticket)))
        return [...eligible.slice(index), ...skipped];
    }
    const messages = [
      eligible.length > 0 && t('triage.changedCount', {count: eligible.length}),
      skipped.length > 0 &&
        t(`triage.skippedCount.${kind}`, {count: skipped.length}),
    ];
    showToast(
      skipped.length > 0 ? 'error' : 'success',
      messages.filter(Boolean).join(' '),
    );
    return skipped;
  }

  return {
    changeStatuses: status =>
      submitEach(
        'status',
        ticket => canTakeStatus(ticket, status, statuses),
        async ticket =>
          ticket.statusId === status.id || changeStatus(ticket, status),
      ),
    changeAssignees: assignee =>
      submitEach(
        'assignee',
        ticket => canTakeAssignee(ticket, assignee, user),
        ticket =>
          updateTicket(ticket, {assigneeId: assignee?.id ?? null}, {assignee}),
      ),
  };
}
