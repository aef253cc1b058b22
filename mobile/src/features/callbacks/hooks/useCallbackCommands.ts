import {
  buildCallback,
  buildFieldUpdate,
  buildTicket,
  deriveCallbackCustomer,
  deriveConversionFields,
  deriveDoneFields,
  getCallbackLabel,
  getInitialStatus,
  type Callback,
  type CallbackCustomer,
  type CallbackFields,
  type TicketFields,
  type TicketReferences,
} from '@servitakt/domain';
import {useWorkflow} from '@app/features/workflow';
import {useAccount} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {predictCreate, predictUpdate, useSubmit} from '@app/sync';

/** Each function resolves to whether the command was queued. */
interface CallbackCommands {
  createCallback: (
    fields: CallbackFields,
    customer: CallbackCustomer,
  ) => Promise<boolean>;
  /** `callback` is the version that the edit started from. */
  updateCallback: (
    callback: Callback,
    fields: CallbackFields,
    customer: CallbackCustomer,
  ) => Promise<boolean>;
  setDone: (callback: Callback, done: boolean) => Promise<boolean>;
  convertCallback: (
    callback: Callback,
    ticketFields: TicketFields & {id: string},
    references: TicketReferences,
  ) => Promise<boolean>;
}

export function useCallbackCommands(): CallbackCommands {
  const {tenant} = useAccount();
  const {generateId} = useDependencies().device;
  const {submitCommand} = useSubmit();
  const statuses = useWorkflow().rows;

  return {
    createCallback(fields, customer) {
      const payload = {...fields, id: generateId()};
      const callback = buildCallback(
        {...payload, source: 'manual', topic: ''},
        customer,
      );
      return submitCommand('createCallback', payload, {
        label: getCallbackLabel(callback),
        predict: () => [predictCreate('callbacks', tenant.id, callback)],
      });
    },

    async updateCallback(callback, fields, customer) {
      const update = buildFieldUpdate(callback, fields);
      if (Object.keys(update.changes).length === 0) return true;
      const customerFields =
        'customerId' in update.changes ? deriveCallbackCustomer(customer) : {};
      return submitCommand('updateCallback', update, {
        label: getCallbackLabel(callback),
        predict: () => [
          predictUpdate('callbacks', callback, {...customerFields, ...fields}),
        ],
      });
    },

    setDone: (callback, done) =>
      submitCommand(
        'setCallbackDone',
        {id: callback.id, done},
        {
          label: getCallbackLabel(callback),
          predict: () => [
            predictUpdate(
              'callbacks',
              callback,
              deriveDoneFields(callback, done, Date.now()),
            ),
          ],
        },
      ),

    convertCallback(callback, ticketFields, references) {
      const now = Date.now();
      return submitCommand(
        'convertCallback',
        {...ticketFields, callbackId: callback.id},
        {
          label: ticketFields.title,
          predict: () => [
            predictCreate(
              'tickets',
              tenant.id,
              buildTicket(
                {
                  ...ticketFields,
                  number: null,
                  source: 'call',
                  requesterEmail: null,
                },
                references,
                getInitialStatus(statuses),
                {tenant, now},
              ),
            ),
            predictUpdate(
              'callbacks',
              callback,
              deriveConversionFields(callback, ticketFields.id, now),
            ),
          ],
        },
      );
    },
  };
}
