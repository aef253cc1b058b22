import {
  buildContact,
  buildCustomer,
  type ContactFields,
  type Customer,
  type CustomerFields,
} from '@servitakt/domain';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {predictCreate, useSubmit} from '@app/sync';

/** Each function resolves to the new record's id, or to null if nothing was queued. */
interface CustomerCommands {
  createCustomer: (fields: CustomerFields) => Promise<string | null>;
  createContact: (
    customer: Customer,
    fields: ContactFields,
  ) => Promise<string | null>;
}

export function useCustomerCommands(): CustomerCommands {
  const {generateId} = useDependencies().device;
  const {tenantId} = useCurrentUser();
  const {submitCommand} = useSubmit();

  return {
    async createCustomer(fields) {
      const payload = {...fields, id: generateId()};
      const isQueued = await submitCommand('createCustomer', payload, {
        label: fields.name,
        predict: () => [
          predictCreate(
            'customers',
            tenantId,
            buildCustomer({...payload, number: null}),
          ),
        ],
      });
      return isQueued ? payload.id : null;
    },
    async createContact(customer, fields) {
      const payload = {...fields, id: generateId(), customerId: customer.id};
      const isQueued = await submitCommand('createContact', payload, {
        label: fields.name,
        predict: () => [
          predictCreate('contacts', tenantId, buildContact(payload, customer)),
        ],
      });
      return isQueued ? payload.id : null;
    },
  };
}
