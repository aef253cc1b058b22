import {createContext, use} from 'react';

export const LeaveFormContext = createContext<(() => void) | null>(null);

/** Returns a function that closes the enclosing `FormScreen` without asking, as after a deletion. */
export function useLeaveForm(): () => void {
  const leaveForm = use(LeaveFormContext);
  if (!leaveForm) throw new Error('useLeaveForm needs a FormScreen ancestor');
  return leaveForm;
}
