import {
  buildContact,
  buildFieldUpdate,
  deriveContactFields,
  type Contact,
  type ContactFields,
  type Customer,
} from '@servitakt/domain';
import {useCurrentUser} from '@app/providers/AccountContext';
import {predictCreate, predictUpdate, useSubmit} from '@app/sync';

/** Each function resolves to whether the command was queued. */
interface ContactCommands {
  createContact: (
    id: string,
    customer: Customer,
    fields: ContactFields,
  ) => Promise<boolean>;
  /** `contact` is the version that the edit started from. */
  updateContact: (
    contact: Contact,
    customer: Customer,
    fields: ContactFields,
  ) => Promise<boolean>;
  setContactArchived: (
    contact: Contact,
    isArchived: boolean,
  ) => Promise<boolean>;
}

export function useContactCommands(): ContactCommands {
  const {tenantId} = useCurrentUser();
  const {submitCommand} = useSubmit();

  return {
    createContact(id, customer, fields) {
      const payload = {...fields, id, customerId: customer.id};
      return submitCommand('createContact', payload, {
        label: fields.name,
        predict: () => [
          predictCreate('contacts', tenantId, buildContact(payload, customer)),
        ],
      });
    },

    async updateContact(contact, customer, fields) {
      const update = buildFieldUpdate(contact, fields);
      if (Object.keys(update.changes).length === 0) return true;
      return submitCommand('updateContact', update, {
        label: contact.name,
        predict: () => [
          predictUpdate('contacts', contact, {
            ...fields,
            ...deriveContactFields(fields, customer),
          }),
        ],
      });
    },

    setContactArchived: (contact, isArchived) =>
      submitCommand(
        'setContactArchived',
        {id: contact.id, isArchived},
        {
          label: contact.name,
          predict: () => [predictUpdate('contacts', contact, {isArchived})],
        },
      ),
  };
}
