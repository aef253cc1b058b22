import type {CollectionDefinition} from '../records/collectionDefinition';
import {ticketSchema} from './ticket';
import {ticketEntrySchema} from './ticketEntry';

export const ticketCollections = {
  tickets: {
    schema: ticketSchema,
    readableBy: 'workTickets',
    isDepartmentScoped: true,
    unindexedFields: ['description', 'sla'],
    crossTenantField: 'slaAlertAt',
  },
  ticketEntries: {
    schema: ticketEntrySchema,
    readableBy: 'workTickets',
    isDepartmentScoped: true,
    unindexedFields: [
      'body',
      'quotedBody',
      'events',
      'attachments',
      'original',
      'signature',
      'references',
    ],
  },
} satisfies Record<string, CollectionDefinition>;
