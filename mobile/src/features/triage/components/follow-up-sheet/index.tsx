import {
  addDays,
  getCalendarDay,
  getWeekDays,
  type CalendarDay,
  type Ticket,
} from '@servitakt/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {DateSheet} from '@app/components/date-sheet';
import {IconTile} from '@app/components/icon-tile';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {useNow} from '@app/hooks/useNow';
import {useToggle} from '@app/hooks/useToggle';
import {useFormat} from '@app/i18n/useFormat';
import {useTriageCommands} from '../../hooks/useTriageCommands';

interface Props {
  ticket: Ticket;
  onClose: () => void;
}

export function FollowUpSheet({ticket, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {setFollowUp} = useTriageCommands(ticket);
  const calendar = useToggle();
  const today = getCalendarDay(useNow());
  const [nextMonday = today] = getWeekDays(addDays(today, 7));
  // On a Sunday, "tomorrow" and "next week" are one choice.
  const labelByDay = new Map([
    [addDays(today, 1), t('triage.tomorrow')],
    [nextMonday, t('triage.nextWeek')],
    [addDays(today, 14), t('triage.inTwoWeeks')],
    [addDays(today, 28), t('triage.inFourWeeks')],
  ]);
  const selectDay = (day: CalendarDay | null): void => void setFollowUp(day);

  if (calendar.isOpen)
    return (
      <DateSheet
        title={t('triage.followUp')}
        selectedDay={ticket.followUpDay}
        minDay={today}
        onSelect={selectDay}
        onClose={onClose}
      />
    );
  return (
    <OptionSheet
      title={t('triage.followUp')}
      subtitle={t('triage.followUpHint')}
      options={Array.from(labelByDay, ([day, label]) => ({
        value: day,
        label,
        hint: formatDate(day, 'longDate'),
        leading: <IconTile icon={CalendarClock} tone="info" />,
      }))}
      selectedValue={ticket.followUpDay}
      footer={
        <>
          <Button
            label={t('triage.chooseDate')}
            icon={CalendarDays}
            variant="secondary"
            onPress={calendar.open}
          />
          {ticket.hasFollowUp && (
            <Button
              label={t('triage.removeFollowUp')}
              variant="link"
              onPress={() => {
                onClose();
                selectDay(null);
              }}
            />
          )}
        </>
      }
      onSelect={selectDay}
      onClose={onClose}
    />
  );
}
