import {
  hasPermission,
  type Permission,
  type Tenant,
  type User,
} from '@servitakt/domain';
import {createContext, use} from 'react';

export interface Account {
  user: User;
  tenant: Tenant;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount needs an AccountContext provider');
  return account;
}

export function useCurrentUser(): User {
  return useAccount().user;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentUser().role, permission);
}
