import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  // Aligns the box, rather than its touch target, with the card's padding.
  row: {gap: space.xxs, marginLeft: -10},
  link: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  text: {flex: 1},
  doneText: {textDecorationLine: 'line-through'},
});
