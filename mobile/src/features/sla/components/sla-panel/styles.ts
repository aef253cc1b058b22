import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  panel: {gap: space.xs, marginTop: 2},
  clock: {gap: 6},
  label: {flex: 1},
  action: {alignSelf: 'flex-start'},
});
