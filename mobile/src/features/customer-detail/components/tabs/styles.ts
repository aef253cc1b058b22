import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  group: {gap: space.xs},
  /** The chip row brings its own padding and scrolls to the screen's edges. */
  chipRow: {marginHorizontal: -space.md, marginVertical: -10},
});
