import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  texts: {flex: 1, gap: 6},
  line: {columnGap: 6, rowGap: space.xxs},
  name: {flexShrink: 1},
});
