import type {CollectionDefinition} from '../records/collectionDefinition';
import {portalAccessSchema} from './portalAccess';
import {
  portalCallbackSchema,
  portalMessageSchema,
  portalTenantSchema,
  portalTicketSchema,
} from './portalRecords';

/** A projection restates a record whose changes have their own audit entries. */
const projection = {readableBy: 'accessPortal', isUnaudited: true} as const;
const customerProjection = {...projection, isCustomerScoped: true} as const;

export const portalCollections = {
  portalAccesses: {
    schema: portalAccessSchema,
    readableBy: 'readCustomers',
    isDepartmentScoped: true,
  },
  portalTenants: {...projection, schema: portalTenantSchema},
  portalTickets: {
    ...customerProjection,
    schema: portalTicketSchema,
    unindexedFields: ['rating'],
  },
  portalMessages: {
    ...customerProjection,
    schema: portalMessageSchema,
    unindexedFields: ['body', 'attachments'],
  },
  portalCallbacks: {
    ...customerProjection,
    schema: portalCallbackSchema,
    unindexedFields: ['topic'],
  },
} satisfies Record<string, CollectionDefinition>;
