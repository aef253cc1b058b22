export {ModuleGate} from './components/module-lock/ModuleGate';
export {ModuleTile} from './components/module-lock/ModuleTile';
export {PlanPromptHost} from './components/plan-prompt-host';
export {TrialCard} from './components/trial-card';
export {useMissingPlan} from './hooks/useMissingPlan';
export {PlanScreen} from './screens/PlanScreen';
