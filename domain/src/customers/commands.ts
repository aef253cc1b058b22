import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {buildFieldUpdateSchema} from '../commands/fieldUpdate';
import {idSchema} from '../records/fields';
import {contactFieldsSchema} from './contact';
import {customerFieldsSchema} from './customer';

const managerAccess = {
  permission: 'manageCustomers',
  module: 'customers',
} as const;
const staffAccess = {permission: 'addContacts', module: 'customers'} as const;

const archiveStateSchema = z.object({id: idSchema, isArchived: z.boolean()});

export const customerCommands = {
  createCustomer: {
    ...managerAccess,
    payloadSchema: customerFieldsSchema.extend({id: idSchema}),
  },
  updateCustomer: {
    ...managerAccess,
    payloadSchema: buildFieldUpdateSchema(customerFieldsSchema),
  },
  setCustomerArchived: {...managerAccess, payloadSchema: archiveStateSchema},
  createContact: {
    ...staffAccess,
    payloadSchema: contactFieldsSchema.extend({
      id: idSchema,
      customerId: idSchema,
    }),
  },
  updateContact: {
    ...staffAccess,
    payloadSchema: buildFieldUpdateSchema(contactFieldsSchema),
  },
  setContactArchived: {...managerAccess, payloadSchema: archiveStateSchema},
} satisfies Record<string, CommandDefinition>;
