import type {CommandDefinition} from '../commands/commandDefinition';
import {idSchema} from '../records/fields';
import {contactFieldsSchema} from './contact';
import {customerFieldsSchema} from './customer';

export const customerCommands = {
  createCustomer: {
    payloadSchema: customerFieldsSchema.extend({id: idSchema}),
    permission: 'manageCustomers',
    module: 'customers',
  },
  createContact: {
    payloadSchema: contactFieldsSchema.extend({
      id: idSchema,
      customerId: idSchema,
    }),
    permission: 'addContacts',
    module: 'customers',
  },
} satisfies Record<string, CommandDefinition>;
