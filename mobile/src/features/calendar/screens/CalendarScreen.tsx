import {useNavigation} from '@react-navigation/native';
import {addDays, getCalendarDay} from '@servitakt/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '@app/components/empty-state';
import {IconButton} from '@app/components/icon-button';
import {Screen} from '@app/components/screen';
import {Section} from '@app/components/section';
import {Text} from '@app/components/text';
import {buildTicketsOfDayQuery, TicketList} from '@app/features/tickets';
import {useNow} from '@app/hooks/useNow';
import {useFormat} from '@app/i18n/useFormat';
import {useRecords} from '@app/sync';
import {WeekStrip} from '../components/week-strip';

/** The tickets that came in, day by day. */
export function CalendarScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const navigation = useNavigation();
  const today = getCalendarDay(useNow());
  const [chosenDay, setChosenDay] = useState<string | null>(null);
  const day = chosenDay ?? today;
  const tickets = useRecords(buildTicketsOfDayQuery(day));

  return (
    <Screen
      isTab
      title={t('navigation.calendar')}
      actions={
        <>
          <IconButton
            icon={ChevronLeft}
            label={t('calendar.previousWeek')}
            onPress={() => setChosenDay(addDays(day, -7))}
          />
          <IconButton
            icon={ChevronRight}
            label={t('calendar.nextWeek')}
            onPress={() => setChosenDay(addDays(day, 7))}
          />
        </>
      }
      headerContent={
        <WeekStrip selectedDay={day} today={today} onSelect={setChosenDay} />
      }>
      <TicketList
        tickets={tickets}
        header={
          <View>
            <Section
              title={formatDate(day, 'longDate')}
              action={
                day === today
                  ? undefined
                  : {
                      label: t('calendar.today'),
                      onPress: () => setChosenDay(null),
                    }
              }
            />
            <Text variant="caption" color="secondaryText">
              {t('calendar.receivedTickets')}
            </Text>
          </View>
        }
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t('calendar.emptyTitle')}
            hint={t('calendar.emptyHint')}
            action={
              day === today
                ? {
                    label: t('tickets.create'),
                    icon: Plus,
                    onPress: () => navigation.navigate('TicketCreate'),
                  }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}
