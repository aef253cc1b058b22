import type {CalendarDay} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@app/components/text';
import {useFormat} from '@app/i18n/useFormat';
import {useStyles} from './styles';

export function DayTile({day}: {day: CalendarDay}): ReactElement {
  const styles = useStyles();
  const {formatDate} = useFormat();
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="chip" color="accentText">
        {formatDate(day, 'shortMonth')}
      </Text>
      <Text variant="section">{formatDate(day, 'dayOfMonth')}</Text>
    </View>
  );
}
