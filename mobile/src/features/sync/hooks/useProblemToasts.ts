import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@app/components/toast-host/showToast';
import {isProblem} from '@app/sync/queueEntry';
import {useSyncClient} from '@app/sync/SyncContext';
import {describeProblem} from '../describeEntry';

/** Tells the user, on any screen, when the server rejects a write or reports a conflict. */
export function useProblemToasts(): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {queue} = useSyncClient();

  useEffect(
    () =>
      queue.store.subscribe(({entries}, previous) => {
        const problem = entries.find(
          entry => isProblem(entry) && !previous.entries.includes(entry),
        );
        if (problem)
          showToast(
            'error',
            `${problem.label}: ${describeProblem(t, problem)}`,
            () => navigation.navigate('Sync'),
          );
      }),
    [queue, navigation, t],
  );
}
