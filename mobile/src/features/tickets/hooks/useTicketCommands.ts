import {
  applyPriorityToSla,
  assertInWorkflow,
  assertTransitionAllowed,
  buildFieldUpdate,
  buildTicket,
  deriveCustomerChange,
  deriveStatusFields,
  deriveTicketFields,
  getInitialStatus,
  getTicketReferences,
  type Ticket,
  type TicketFields,
  type TicketReferences,
  type WorkflowStatus,
} from '@servitakt/domain';
import {useWorkflow} from '@app/features/workflow';
import {useAccount} from '@app/providers/AccountContext';
import {predictCreate, predictUpdate, useSubmit} from '@app/sync';
import {getTicketLabel} from '../describeTicket';

/** Each function resolves to whether the command was queued. */
interface TicketCommands {
  createTicket: (
    id: string,
    fields: TicketFields & {isAutoAssigned?: boolean},
    references: TicketReferences,
  ) => Promise<boolean>;
  /** `ticket` is the version that the edit started from. `references` names the newly chosen records. */
  updateTicket: (
    ticket: Ticket,
    values: Partial<TicketFields>,
    references?: Partial<TicketReferences>,
  ) => Promise<boolean>;
  changeStatus: (ticket: Ticket, status: WorkflowStatus) => Promise<boolean>;
  /** The server chooses the assignee, unless someone has changed it from `baseAssigneeId`. */
  dispatchTicket: (
    ticket: Ticket,
    baseAssigneeId: string | null,
  ) => Promise<boolean>;
}

export function useTicketCommands(): TicketCommands {
  const {user, tenant} = useAccount();
  const {submitCommand} = useSubmit();
  const statuses = useWorkflow().rows;

  return {
    createTicket: (id, fields, references) =>
      submitCommand(
        'createTicket',
        {...fields, id},
        {
          label: fields.title,
          predict: () => [
            predictCreate(
              'tickets',
              user.tenantId,
              buildTicket(
                {
                  ...fields,
                  id,
                  number: null,
                  source: 'manual',
                  requesterEmail: null,
                },
                references,
                getInitialStatus(statuses),
                {tenant, now: Date.now()},
              ),
            ),
          ],
        },
      ),

    async updateTicket(ticket, values, references) {
      const update = buildFieldUpdate(ticket, values);
      if (Object.keys(update.changes).length === 0) return true;
      const fields = {...ticket, ...values};
      return submitCommand('updateTicket', update, {
        label: getTicketLabel(ticket),
        predict: () => [
          predictUpdate('tickets', ticket, {
            ...deriveTicketFields(fields, {
              ...getTicketReferences(ticket),
              ...references,
            }),
            ...deriveCustomerChange(ticket, fields.customerId),
            ...applyPriorityToSla(ticket, fields.priority, tenant),
          }),
        ],
      });
    },

    dispatchTicket: (ticket, baseAssigneeId) =>
      submitCommand(
        'dispatchTicket',
        {id: ticket.id, baseAssigneeId},
        {
          label: getTicketLabel(ticket),
          // The empty change marks the ticket as pending.
          predict: () => [predictUpdate('tickets', ticket, {})],
        },
      ),

    changeStatus: (ticket, status) =>
      submitCommand(
        'changeTicketStatus',
        buildFieldUpdate(ticket, {statusId: status.id}),
        {
          label: getTicketLabel(ticket),
          predict: () => {
            assertInWorkflow(ticket);
            const current = statuses.find(({id}) => id === ticket.statusId);
            if (current) assertTransitionAllowed(current, status);
            return [
              predictUpdate(
                'tickets',
                ticket,
                deriveStatusFields(ticket, status, {tenant, now: Date.now()}),
              ),
            ];
          },
        },
      ),
  };
}
