import type {WorkingHours} from '@servitakt/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RowGroup} from '@app/components/list-row';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {describeShift, WEEKDAYS} from '@app/i18n/describeWorkingHours';
import {useTheme} from '@app/theme';
import {useStyles} from './styles';

interface Props {
  workingHours: WorkingHours;
  /** Without it, the rows are read-only. */
  onSelectDay?: (dayIndex: number) => void;
}

export function WeekTable({workingHours, onSelectDay}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <RowGroup>
      {WEEKDAYS.map((weekday, dayIndex) => {
        const shift = workingHours[dayIndex] ?? null;
        const content = (
          <>
            <Text style={styles.label}>
              {t(`organisation.weekdays.${weekday}`)}
            </Text>
            <Text
              variant={shift ? 'strong' : 'body'}
              color={shift ? 'text' : 'secondaryText'}>
              {describeShift(t, shift)}
            </Text>
          </>
        );
        return onSelectDay ? (
          <Touchable
            key={weekday}
            onPress={() => onSelectDay(dayIndex)}
            style={styles.day}>
            {content}
            <ChevronRight size={18} color={colors.secondaryText} />
          </Touchable>
        ) : (
          <View key={weekday} style={styles.day}>
            {content}
          </View>
        );
      })}
    </RowGroup>
  );
}
