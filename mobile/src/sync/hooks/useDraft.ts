import {useState} from 'react';
import {useSyncClient} from '../SyncContext';

/** Text state that survives leaving the screen. `draftId` must not change while mounted. */
export function useDraft(
  draftId: string,
): [text: string, setText: (text: string) => void] {
  const {drafts} = useSyncClient();
  const [text, setText] = useState(() => drafts.getText(draftId));
  return [
    text,
    nextText => {
      setText(nextText);
      void drafts.setText(draftId, nextText);
    },
  ];
}
