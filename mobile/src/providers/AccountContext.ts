import {
  getEntitlement,
  hasPermission,
  type Entitlement,
  type Permission,
  type PortalTenant,
  type Tenant,
  type User,
} from '@servitakt/domain';
import {createContext, use} from 'react';

export interface Account {
  user: User;
  tenant: Tenant;
}

/** A portal user may not read the tenant, only its projection. */
export interface PortalAccount {
  user: User;
  portalTenant: PortalTenant;
}

export const AccountContext = createContext<Account | PortalAccount | null>(
  null,
);

/** For code that staff and portal users share. */
export function useAnyAccount(): Account | PortalAccount {
  const account = use(AccountContext);
  if (!account)
    throw new Error('useAnyAccount needs an AccountContext provider');
  return account;
}

export function useAccount(): Account {
  const account = useAnyAccount();
  if (!('tenant' in account))
    throw new Error('useAccount is unavailable for role=portal');
  return account;
}

export function usePortalAccount(): PortalAccount {
  const account = useAnyAccount();
  if ('tenant' in account)
    throw new Error('usePortalAccount needs role=portal');
  return account;
}

export function useCurrentUser(): User {
  return useAnyAccount().user;
}

/** The portal is in every plan, so a portal user needs only `isReadOnly`. */
export function getAccountEntitlement(
  account: Account | PortalAccount,
  now: number,
): Entitlement {
  return 'tenant' in account
    ? getEntitlement(account.tenant, now)
    : {plan: 'essential', isReadOnly: account.portalTenant.isReadOnly};
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentUser().role, permission);
}
