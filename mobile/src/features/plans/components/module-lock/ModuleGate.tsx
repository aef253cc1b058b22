import type {Module} from '@servitakt/domain';
import type {ReactNode} from 'react';
import {PlanPromptScreen} from '@app/components/plan-prompt';
import {useMissingPlan} from '../../hooks/useMissingPlan';

interface Props {
  module: Module;
  /** The header of the screen that replaces `children`. */
  title: string;
  isTab?: boolean;
  children: ReactNode;
}

/** Renders a module's screen, or says which plan has the module. */
export function ModuleGate({
  module,
  children,
  ...screenProps
}: Props): ReactNode {
  const plan = useMissingPlan(module);
  return plan ? (
    <PlanPromptScreen failure={{kind: 'planRequired', plan}} {...screenProps} />
  ) : (
    children
  );
}
