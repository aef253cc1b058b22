import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDependencies} from '@app/providers/DependenciesContext';

export interface TicketSelection {
  /** Null outside the selection mode. */
  selectedIds: readonly string[] | null;
  /** Also enters the selection mode, or with null leaves it. */
  setSelectedIds: (ids: readonly string[] | null) => void;
  toggleTicket: (id: string) => void;
}

/** Android's back button leaves the selection mode before it leaves the screen. */
export function useTicketSelection(): TicketSelection {
  const {device} = useDependencies();
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(
    null,
  );
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(
      () =>
        isSelecting
          ? device.interceptBackButton(() => setSelectedIds(null))
          : undefined,
      [device, isSelecting],
    ),
  );

  const toggleTicket = useCallback(
    (id: string) => {
      device.playHaptic('select');
      setSelectedIds(ids =>
        ids?.includes(id)
          ? ids.filter(otherId => otherId !== id)
          : [...(ids ?? []), id],
      );
    },
    [device],
  );

  return {selectedIds, setSelectedIds, toggleTicket};
}
