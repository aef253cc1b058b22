import type {Failure} from '@servitakt/domain';
import type {TFunction} from 'i18next';

export function describeFailure(t: TFunction, failure: Failure): string {
  switch (failure.kind) {
    case 'planRequired':
      return t('failures.planRequired', {
        plan: t(`common.plans.${failure.plan}`),
      });
    case 'invalidTransition':
      return t('failures.invalidTransition', {
        from: failure.fromName,
        to: failure.toName,
      });
    case 'invalidWorkflow':
      return t(`workflow.problems.${failure.reason}`, {
        name: failure.statusName,
      });
    case 'ruleViolated':
      return t(`failures.rules.${failure.rule}`);
    default:
      return t(`failures.${failure.kind}`);
  }
}
