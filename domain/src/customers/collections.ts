import type {CollectionDefinition} from '../records/collectionDefinition';
import {contactSchema} from './contact';
import {customerSchema} from './customer';

export const customerCollections = {
  customers: {
    schema: customerSchema,
    readableBy: 'readCustomers',
    isDepartmentScoped: true,
    unindexedFields: ['sites', 'additionalPhones'],
  },
  contacts: {
    schema: contactSchema,
    readableBy: 'readCustomers',
    isDepartmentScoped: true,
  },
} satisfies Record<string, CollectionDefinition>;
