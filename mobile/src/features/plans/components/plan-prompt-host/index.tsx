import {useEffect, type ReactElement} from 'react';
import {PlanPromptSheet} from '@app/components/plan-prompt';
import {closePlanPrompt, usePlanPromptStore} from '@app/store/planPrompt.store';

/** Renders what `showPlanPrompt` asks for, above any screen. */
export function PlanPromptHost(): ReactElement | null {
  const failure = usePlanPromptStore(state => state.failure);
  // An open prompt must not outlast the session.
  useEffect(() => closePlanPrompt, []);
  return (
    failure && <PlanPromptSheet failure={failure} onClose={closePlanPrompt} />
  );
}
