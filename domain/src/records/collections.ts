import type {z} from 'zod';
import {attachmentCollections} from '../attachments/collections';
import {auditCollections} from '../audit/auditEntry';
import {callbackCollections} from '../callbacks/callback';
import {categoryCollections} from '../categories/category';
import {commandCollections} from '../commands/receipt';
import {customerCollections} from '../customers/collections';
import {dispatchCollections} from '../dispatch/workload';
import {historyCollections} from '../history/customerEvent';
import {jobCollections} from '../jobs/longJob';
import {mailCollections} from '../mail/collections';
import {notificationCollections} from '../notifications/collections';
import {organisationCollections} from '../organisation/collections';
import {outboxCollections} from '../outbox/outboxMail';
import {recurringCollections} from '../recurring/recurringTicket';
import {taskCollections} from '../tasks/task';
import {tenantCollections} from '../tenants/collections';
import {portalCollections} from '../portal/collections';
import {ticketCollections} from '../tickets/collections';
import {triageCollections} from '../triage/collections';
import {workflowCollections} from '../workflow/workflowStatus';
import type {CollectionDefinition} from './collectionDefinition';

const collections = {
  ...attachmentCollections,
  ...auditCollections,
  ...callbackCollections,
  ...categoryCollections,
  ...commandCollections,
  ...customerCollections,
  ...dispatchCollections,
  ...historyCollections,
  ...jobCollections,
  ...mailCollections,
  ...notificationCollections,
  ...organisationCollections,
  ...outboxCollections,
  ...tenantCollections,
  ...recurringCollections,
  ...taskCollections,
  ...portalCollections,
  ...ticketCollections,
  ...triageCollections,
  ...workflowCollections,
};

export type CollectionName = keyof typeof collections;

export type RecordOf<Name extends CollectionName> = z.infer<
  (typeof collections)[Name]['schema']
>;

export const collectionDefinitions: Record<
  CollectionName,
  CollectionDefinition
> = collections;

export const collectionNames = Object.keys(collections) as CollectionName[];

export function getCollectionPath(
  tenantId: string,
  collection: CollectionName,
): string {
  return collectionDefinitions[collection].isTopLevel
    ? collection
    : `tenants/${tenantId}/${collection}`;
}

export function getRecordPath(
  tenantId: string,
  collection: CollectionName,
  id: string,
): string {
  return `${getCollectionPath(tenantId, collection)}/${id}`;
}
