import {StyleSheet} from 'react-native';
import {radius, space} from '@app/theme';

export const styles = StyleSheet.create({
  chip: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: 9,
    borderRadius: radius.pill,
  },
  button: {maxWidth: '100%'},
  label: {flexShrink: 1},
});
