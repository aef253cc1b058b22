import {z} from 'zod';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {recordSchema} from '../records/fields';
import {tenantSchema} from './tenant';

/** Number sequences of a tenant. Each has one document in `counters`. */
export type CounterName = 'tickets' | 'customers' | 'dispatches';

const counterSchema = recordSchema
  .pick({id: true, tenantId: true})
  .extend({lastNumber: z.number().int()});

export const tenantCollections = {
  tenants: {
    schema: tenantSchema,
    readableBy: 'readOrganisation',
    isTopLevel: true,
  },
  counters: {schema: counterSchema, readableBy: 'server'},
} satisfies Record<string, CollectionDefinition>;
