import type {Failure} from '@servitakt/domain';
import {create} from 'zustand';

export type PlanFailure = Extract<Failure, {kind: 'readOnly' | 'planRequired'}>;

/** The reason that the plan prompt shows, or null while it is closed. */
export const usePlanPromptStore = create<{failure: PlanFailure | null}>()(
  () => ({failure: null}),
);

export function showPlanPrompt(failure: PlanFailure): void {
  usePlanPromptStore.setState({failure});
}

export function closePlanPrompt(): void {
  usePlanPromptStore.setState({failure: null});
}
