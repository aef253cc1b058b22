import {paidPlanSchema, type PaidPlan} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {Notice} from '@app/components/notice';
import {Screen, ScrollBody} from '@app/components/screen';
import {Text} from '@app/components/text';
import {useEntitlement} from '@app/hooks/useEntitlement';
import {usePlanAdminHint} from '@app/hooks/usePlanAdminHint';
import {useAccount, usePermission} from '@app/providers/AccountContext';
import {useIsOnline} from '@app/sync';
import {PlanCard} from '../components/plan-card';
import {RequestSheet} from '../components/request-sheet';
import {TrialCard} from '../components/trial-card';
import {useListPrices} from '../hooks/useListPrices';

export function PlanScreen(): ReactElement {
  const {t} = useTranslation();
  const {requestedPlan} = useAccount().tenant;
  const {plan: currentPlan, isReadOnly} = useEntitlement();
  const canChoosePlan = usePermission('choosePlan');
  const adminHint = usePlanAdminHint();
  const isOnline = useIsOnline();
  const {prices, hasFailed, retry} = useListPrices();
  const [chosenPlan, setChosenPlan] = useState<PaidPlan | null>(null);
  const note = requestedPlan
    ? t('plans.requestedNote', {plan: t(`common.plans.${requestedPlan}`)})
    : adminHint;

  return (
    <Screen title={t('plans.title')}>
      <ScrollBody>
        <TrialCard isLink={false} />
        {note && <Notice tone="info" message={note} />}
        {!isOnline && <Notice tone="warning" message={t('plans.offline')} />}
        {isOnline && hasFailed && (
          <>
            <Notice tone="warning" message={t('plans.pricesFailed')} />
            <Button
              label={t('common.tryAgain')}
              variant="secondary"
              onPress={retry}
            />
          </>
        )}
        {paidPlanSchema.options.map(plan => (
          <PlanCard
            key={plan}
            plan={plan}
            priceCents={prices?.[plan]}
            isCurrent={plan === currentPlan && !isReadOnly}
            isRequested={plan === requestedPlan}
            onChoose={canChoosePlan ? () => setChosenPlan(plan) : undefined}
          />
        ))}
        <Text variant="caption" color="secondaryText">
          {t('plans.footnote')}
        </Text>
      </ScrollBody>
      {chosenPlan && (
        <RequestSheet plan={chosenPlan} onClose={() => setChosenPlan(null)} />
      )}
    </Screen>
  );
}
