import {useCallback} from 'react';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useSessionStore, type SessionEnd} from '@app/store/session.store';
import {useSyncClient} from '../SyncContext';

/** Clears the cache. A revoked session keeps its queue and drafts for the same user's next sign-in. */
export function useEndSession(): (reason: SessionEnd) => Promise<void> {
  const {backend} = useDependencies();
  const client = useSyncClient();

  return useCallback(
    async reason => {
      if (useSessionStore.getState().session !== client.session) return;
      client.stop();
      useSessionStore.setState({session: null, lastEnd: reason});
      await Promise.all([
        backend.auth.signOut(),
        client.cache.clear(),
        client.files.clearDownloads(),
        ...(reason === 'signedOut'
          ? [
              client.queue.clear(),
              client.drafts.clear(),
              client.files.clearPickedFiles(),
            ]
          : []),
      ]);
    },
    [backend, client],
  );
}
