import {useEffect, useMemo, type ReactElement, type ReactNode} from 'react';
import {LaunchView} from '@app/components/launch-view';
import {useEndSession} from '@app/sync/hooks/useEndSession';
import {useSource} from '@app/sync/hooks/useSource';
import {buildRecordSource} from '@app/sync/source';
import {useSyncClient} from '@app/sync/SyncContext';
import {AccountContext} from './AccountContext';
import {useDependencies} from './DependenciesContext';

/** Provides the signed-in user and their tenant, and ends a session that the server has revoked. */
export function AccountProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {backend} = useDependencies();
  const {session} = useSyncClient();
  const endSession = useEndSession();
  const users = useSource(buildRecordSource('users', session.userId));
  const [user] = users.rows;
  const isPortal = user?.role === 'portal';
  const tenants = useSource(
    user && !isPortal ? buildRecordSource('tenants', session.tenantId) : null,
  );
  const portalTenants = useSource(
    isPortal ? buildRecordSource('portalTenants', session.tenantId) : null,
  );
  const [tenant] = tenants.rows;
  const [portalTenant] = portalTenants.rows;

  const isRevoked =
    users.status === 'forbidden' ||
    (users.isLive &&
      (!user?.active || user.sessionVersion !== session.sessionVersion));
  useEffect(() => {
    if (isRevoked) void endSession('revoked');
  }, [isRevoked, endSession]);

  useEffect(
    () =>
      backend.auth.watchUserId(userId => {
        if (userId !== session.userId) void endSession('revoked');
      }),
    [backend, session, endSession],
  );

  const account = useMemo(() => {
    if (user && tenant) return {user, tenant};
    return user && portalTenant ? {user, portalTenant} : null;
  }, [user, tenant, portalTenant]);
  if (account)
    return <AccountContext value={account}>{children}</AccountContext>;

  const sources = [users, tenants, portalTenants];
  const isUnavailable = sources.some(
    ({status}) => status === 'offline' || status === 'failed',
  );
  const retry = (): void => {
    for (const source of sources) source.retry();
  };
  return <LaunchView onRetry={isUnavailable ? retry : undefined} />;
}
