import {z} from 'zod';

export const roleSchema = z.enum([
  'technician',
  'dispatcher',
  'manager',
  'admin',
  'reseller',
  'portal',
]);
export type Role = z.infer<typeof roleSchema>;

const ADMINS = ['admin', 'reseller'] as const;
const MANAGERS = ['manager', ...ADMINS] as const;
const DISPATCHERS = ['dispatcher', ...ADMINS] as const;
const STAFF = ['technician', 'dispatcher', 'manager', ...ADMINS] as const;

/** The one permission table. The server, the app and the rules tests read it. */
const rolesByPermission = {
  editProfile: roleSchema.options,
  readOrganisation: STAFF,
  workTickets: STAFF,
  assignTickets: DISPATCHERS,
  manageRecurringTickets: DISPATCHERS,
  uploadAttachments: roleSchema.options,
  workCallbacks: STAFF,
  readCustomers: STAFF,
  addContacts: STAFF,
  manageCustomers: MANAGERS,
  managePortalAccess: ['dispatcher', ...MANAGERS],
  accessPortal: ['portal'],
  manageWorkflow: ADMINS,
  manageCompany: ADMINS,
  manageUsers: ADMINS,
  manageDepartments: ADMINS,
  manageMailboxes: ADMINS,
  choosePlan: ADMINS,
  manageCannedReplies: DISPATCHERS,
  readAuditLog: ADMINS,
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof rolesByPermission;

export const permissions = Object.keys(rolesByPermission) as Permission[];

export function isAdminRole(role: Role): boolean {
  return ADMINS.some(adminRole => adminRole === role);
}

export function hasPermission(role: Role, permission: Permission): boolean {
  const roles: readonly Role[] = rolesByPermission[permission];
  return roles.includes(role);
}
