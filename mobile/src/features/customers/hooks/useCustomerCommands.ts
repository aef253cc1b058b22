import {
  buildCustomer,
  buildFieldUpdate,
  deriveCustomerFields,
  type Customer,
  type CustomerFields,
} from '@servitakt/domain';
import {useCurrentUser} from '@app/providers/AccountContext';
import {predictCreate, predictUpdate, useSubmit} from '@app/sync';

/** Each function resolves to whether the command was queued. */
interface CustomerCommands {
  createCustomer: (id: string, fields: CustomerFields) => Promise<boolean>;
  /** `customer` is the version that the edit started from. */
  updateCustomer: (
    customer: Customer,
    fields: CustomerFields,
  ) => Promise<boolean>;
  setCustomerArchived: (
    customer: Customer,
    isArchived: boolean,
  ) => Promise<boolean>;
}

export function useCustomerCommands(): CustomerCommands {
  const {tenantId} = useCurrentUser();
  const {submitCommand} = useSubmit();

  return {
    createCustomer: (id, fields) =>
      submitCommand(
        'createCustomer',
        {...fields, id},
        {
          label: fields.name,
          predict: () => [
            predictCreate(
              'customers',
              tenantId,
              buildCustomer({...fields, id}),
            ),
          ],
        },
      ),

    async updateCustomer(customer, fields) {
      const values = {...fields, number: fields.number ?? customer.number};
      const update = buildFieldUpdate(customer, values);
      if (Object.keys(update.changes).length === 0) return true;
      return submitCommand('updateCustomer', update, {
        label: customer.name,
        predict: () => [
          predictUpdate('customers', customer, {
            ...values,
            ...deriveCustomerFields(values),
          }),
        ],
      });
    },

    setCustomerArchived: (customer, isArchived) =>
      submitCommand(
        'setCustomerArchived',
        {id: customer.id, isArchived},
        {
          label: customer.name,
          predict: () => [predictUpdate('customers', customer, {isArchived})],
        },
      ),
  };
}
