import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlanAdminHint} from '@app/hooks/usePlanAdminHint';
import {useAccount} from '@app/providers/AccountContext';
import type {PlanFailure} from '@app/store/planPrompt.store';
import {Button} from '../button';
import {EmptyState} from '../empty-state';
import {Notice} from '../notice';
import {Screen, ScrollBody} from '../screen';
import {Sheet} from '../sheet';
import {Text} from '../text';

interface PromptTexts {
  title: string;
  reason: string;
  /** The open request, or whom to ask. */
  note: string | null;
  actionLabel: string;
}

function usePromptTexts(failure: PlanFailure): PromptTexts {
  const {t} = useTranslation();
  const {requestedPlan} = useAccount().tenant;
  const adminHint = usePlanAdminHint();
  const plan =
    failure.kind === 'planRequired' ? t(`common.plans.${failure.plan}`) : null;
  const note = requestedPlan
    ? t('plans.requestedNote', {plan: t(`common.plans.${requestedPlan}`)})
    : adminHint;
  return {
    title: plan ? t('plans.lockedTitle', {plan}) : t('plans.trialEnded'),
    reason: plan ? t('plans.lockedHint', {plan}) : t('plans.readOnlyHint'),
    note,
    actionLabel: t(note ? 'plans.compare' : 'plans.choose'),
  };
}

/** Says why the plan blocks an action, and leads to the plan comparison. */
export function PlanPromptSheet({
  failure,
  onClose,
}: {
  failure: PlanFailure;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {title, reason, note, actionLabel} = usePromptTexts(failure);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondaryText">{reason}</Text>
      {note && <Notice tone="info" message={note} />}
      <Button
        label={actionLabel}
        variant="accent"
        onPress={() => {
          onClose();
          navigation.navigate('Plan');
        }}
      />
      <Button label={t('plans.later')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

interface ScreenProps {
  failure: PlanFailure;
  title: string;
  isTab?: boolean;
}

/** Replaces a screen that the plan blocks. */
export function PlanPromptScreen({
  failure,
  ...screenProps
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const {title, reason, note, actionLabel} = usePromptTexts(failure);
  return (
    <Screen {...screenProps}>
      <ScrollBody>
        <EmptyState
          icon={Lock}
          title={title}
          hint={note ? `${reason}\n\n${note}` : reason}
          action={{
            label: actionLabel,
            onPress: () => navigation.navigate('Plan'),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
