import {
  assertMergeAllowed,
  buildFieldUpdate,
  deriveFollowUpFields,
  deriveStatusFields,
  getClosingStatus,
  getSpamChange,
  getTicketLabel,
  type CalendarDay,
  type Ticket,
} from '@servitakt/domain';
import {useWorkflow} from '@app/features/workflow';
import {useAccount} from '@app/providers/AccountContext';
import {predictUpdate, useSubmit, type Prediction} from '@app/sync';

/** Each function resolves to whether the command was queued. */
interface TriageCommands {
  mergeInto: (target: Ticket) => Promise<boolean>;
  setSpam: (isSpam: boolean) => Promise<boolean>;
  setFollowUp: (day: CalendarDay | null) => Promise<boolean>;
}

export function useTriageCommands(ticket: Ticket): TriageCommands {
  const {tenant} = useAccount();
  const {submitCommand} = useSubmit();
  const statuses = useWorkflow().rows;
  const {id, number: ticketNumber, title: ticketTitle} = ticket;

  function predictValues(getValues: () => Partial<Ticket>): Prediction {
    return {
      label: getTicketLabel({ticketNumber, ticketTitle}),
      predict: () => [predictUpdate('tickets', ticket, getValues())],
    };
  }

  return {
    mergeInto: target =>
      submitCommand(
        'mergeTicket',
        {id, mergedIntoId: target.id},
        predictValues(() => {
          assertMergeAllowed(ticket, target);
          const status = getClosingStatus(statuses, ticket.statusId);
          return {
            mergedIntoId: target.id,
            ...deriveFollowUpFields(null),
            ...deriveStatusFields(ticket, status, {tenant, now: Date.now()}),
          };
        }),
      ),
    setSpam: isSpam =>
      submitCommand(
        'setTicketSpam',
        {id, isSpam},
        predictValues(() => {
          const {fields, status} = getSpamChange(ticket, isSpam, statuses);
          return {
            ...fields,
            ...deriveStatusFields({...ticket, ...fields}, status, {
              tenant,
              now: Date.now(),
            }),
          };
        }),
      ),
    setFollowUp: followUpDay =>
      submitCommand(
        'setTicketFollowUp',
        buildFieldUpdate(ticket, {followUpDay}),
        predictValues(() => deriveFollowUpFields(followUpDay)),
      ),
  };
}
