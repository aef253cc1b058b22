import type {CollectionName} from '@servitakt/domain';

/** The collection that the id or ids in a field refer to. */
const COLLECTION_BY_FIELD: Record<string, CollectionName> = {
  allowedNext: 'workflowStatuses',
  assigneeId: 'users',
  categoryId: 'ticketCategories',
  contactId: 'contacts',
  customerId: 'customers',
  departmentId: 'departments',
  mergedIntoId: 'tickets',
  parentId: 'departments',
  statusId: 'workflowStatuses',
  successorId: 'users',
};

/** The translation group that names each value of an enum. A key is `field` or `collection.field`. */
const GROUP_BY_FIELD: Record<string, string> = {
  accessStatus: 'portal.accessStatuses',
  billingMode: 'records.billingModes',
  color: 'workflow.colors',
  excludedHolidays: 'company.holidayNames',
  deliveryStatus: 'tickets.deliveryStatuses',
  interval: 'recurring.units',
  language: 'common.languages',
  plan: 'common.plans',
  priority: 'tickets.priorities',
  requestedPlan: 'common.plans',
  role: 'common.roles',
  source: 'tickets.sources',
  state: 'common.states',
  theme: 'settings.themes',
  type: 'customers.types',
};

export function getReferencedCollection(
  field: string,
): CollectionName | undefined {
  return COLLECTION_BY_FIELD[field];
}

export function getEnumGroup(
  field: string,
  collection?: string,
): string | undefined {
  return GROUP_BY_FIELD[`${collection}.${field}`] ?? GROUP_BY_FIELD[field];
}
