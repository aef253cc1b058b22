import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {LaunchView} from '@app/components/launch-view';
import type {Session} from '@app/firebase/authGateway';
import {SyncClient} from '@app/sync/SyncClient';
import {SyncContext} from '@app/sync/SyncContext';
import {useDependencies} from './DependenciesContext';

interface Props {
  session: Session;
  children: ReactNode;
}

/** Renders `children` once the stored cache and queue of `session` have been read. */
export function SyncProvider({session, children}: Props): ReactElement {
  const {backend, device} = useDependencies();
  const {showBoundary} = useErrorBoundary();
  const [client, setClient] = useState<SyncClient | null>(null);

  useEffect(() => {
    const nextClient = new SyncClient(session, backend, device);
    const started = nextClient
      .start()
      .then(() => setClient(nextClient), showBoundary);
    return () => void started.then(() => nextClient.stop());
  }, [session, backend, device, showBoundary]);

  if (client?.session !== session) return <LaunchView />;
  return (
    <SyncContext value={client}>
      <QueryClientProvider client={client.queryClient}>
        {children}
      </QueryClientProvider>
    </SyncContext>
  );
}
