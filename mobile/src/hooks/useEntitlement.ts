import type {Entitlement} from '@servitakt/domain';
import {useState} from 'react';
import {
  getAccountEntitlement,
  useAnyAccount,
  usePermission,
} from '@app/providers/AccountContext';
import {useNow} from './useNow';

/** Follows the clock, so a trial ends on time even if the expiry job is late. */
export function useEntitlement(): Entitlement {
  return getAccountEntitlement(useAnyAccount(), useNow());
}

/**
 * A form that was open before the tenant became read-only is not blocked, so it keeps
 * its input. A portal user never gets the plan prompt: saving reports the state instead.
 */
export function useIsFormBlocked(isAllowedWhileReadOnly: boolean): boolean {
  const {isReadOnly} = useEntitlement();
  const isPortal = usePermission('accessPortal');
  const [wasWritable, setWasWritable] = useState(!isReadOnly);
  if (!isReadOnly && !wasWritable) setWasWritable(true);
  return !wasWritable && !isAllowedWhileReadOnly && !isPortal;
}
