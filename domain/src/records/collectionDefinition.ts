import type {z} from 'zod';
import type {Permission} from '../access/permissions';

export interface CollectionDefinition {
  schema: z.ZodType;
  /** Who may read a document: roles with the permission, its `ownerId`, or no client. */
  readableBy: Permission | 'owner' | 'server';
  /** The collection is at the database root instead of below `tenants/{tenantId}`. */
  isTopLevel?: boolean;
  /** Documents carry `departmentId`, and rules, queries and commands enforce it. */
  isDepartmentScoped?: boolean;
  /** Documents carry `customerId`, and only the portal users of that customer read them. */
  isCustomerScoped?: boolean;
  /** Only staff who see every department read its records that have a `customerId`. */
  hasPortalUsers?: boolean;
  /** The owner writes the document directly. Every other write is a server write. */
  isOwnerWritable?: boolean;
  /** The server creates the document, and the owner may change the fields that the rules name. */
  isOwnerUpdatable?: boolean;
  /** Audit entries record the change without the field values. */
  isSecret?: boolean;
  /** Holds no business data, so its changes get no audit entry. */
  isUnaudited?: boolean;
  /** Its audit entries are always marked as derived. */
  isAuditDetail?: boolean;
  /** Firestore deletes a document some time after the instant in this field. */
  ttlField?: string;
  /** A job queries this field across all tenants, in ascending order. */
  crossTenantField?: string;
  /** Large or free-form fields that Firestore must not index. */
  unindexedFields?: readonly string[];
}
