import {getCalendarDay, type Ticket} from '@servitakt/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@app/components/chip';
import {useFormat} from '@app/i18n/useFormat';

interface Props {
  ticket: Ticket;
  now: number;
}

/** Renders nothing without a follow-up, or once that of a closed ticket has passed. */
export function FollowUpChip({
  ticket: {followUpDay, isClosed},
  now,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const today = getCalendarDay(now);
  if (!followUpDay || (isClosed && followUpDay < today)) return null;
  return (
    <Chip
      icon={CalendarClock}
      tone={followUpDay <= today ? 'warning' : 'neutral'}
      label={
        followUpDay === today
          ? t('triage.followUpToday')
          : t('triage.followUpOn', {date: formatDate(followUpDay, 'shortDate')})
      }
    />
  );
}
