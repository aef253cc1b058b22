import {getWeekDays, type CalendarDay} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {useFormat} from '@app/i18n/useFormat';
import {useStyles} from './styles';

interface Props {
  selectedDay: CalendarDay;
  today: CalendarDay;
  onSelect: (day: CalendarDay) => void;
}

export function WeekStrip({selectedDay, today, onSelect}: Props): ReactElement {
  const styles = useStyles();
  const {formatDate} = useFormat();
  return (
    <View style={styles.strip}>
      {getWeekDays(selectedDay).map(day => {
        const isSelected = day === selectedDay;
        return (
          <Touchable
            key={day}
            aria-label={formatDate(day, 'longDate')}
            aria-selected={isSelected}
            onPress={() => onSelect(day)}
            style={[
              styles.day,
              day === today && styles.today,
              isSelected && styles.selected,
            ]}>
            <Text
              variant="caption"
              color={isSelected ? 'onAccent' : 'onHeaderSecondary'}
              maxFontSizeMultiplier={1.3}>
              {formatDate(day, 'weekday')}
            </Text>
            <Text
              variant="section"
              color={isSelected ? 'onAccent' : 'onHeader'}
              maxFontSizeMultiplier={1.3}>
              {formatDate(day, 'dayOfMonth')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
