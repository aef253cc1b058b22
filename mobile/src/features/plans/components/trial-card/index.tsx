import {useNavigation} from '@react-navigation/native';
import {
  getEntitlement,
  getRemainingTrialDays,
  TRIAL_REMINDER_DAYS,
} from '@servitakt/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {useNow} from '@app/hooks/useNow';
import {useFormat} from '@app/i18n/useFormat';
import {useAccount} from '@app/providers/AccountContext';

/** The trial's countdown or its end. Renders nothing on a paid plan. */
export function TrialCard({
  isLink = true,
}: {
  isLink?: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const navigation = useNavigation();
  const {tenant} = useAccount();
  const now = useNow();
  const {plan, isReadOnly} = getEntitlement(tenant, now);
  if (plan !== 'trial' && !isReadOnly) return null;

  const dayCount = getRemainingTrialDays(tenant.trialEndsAt, now);
  const onPress = isLink ? () => navigation.navigate('Plan') : undefined;
  return (
    <RowGroup>
      {isReadOnly ? (
        <ListRow
          leading={<IconTile icon={Lock} tone="danger" />}
          title={t('plans.trialEnded')}
          subtitle={t('plans.readOnlyCaption')}
          onPress={onPress}
        />
      ) : (
        <ListRow
          leading={
            <IconTile
              icon={Hourglass}
              tone={dayCount <= TRIAL_REMINDER_DAYS ? 'warning' : 'progress'}
            />
          }
          title={t('plans.trialDaysLeft', {count: dayCount})}
          subtitle={t('plans.trialCaption', {
            date: formatDate(tenant.trialEndsAt),
          })}
          onPress={onPress}
        />
      )}
    </RowGroup>
  );
}
