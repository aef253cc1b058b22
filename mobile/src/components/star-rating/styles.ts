import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  picker: {flexDirection: 'row', justifyContent: 'center'},
  button: {padding: space.xs},
  card: {gap: 6},
  caption: {flex: 1},
  stars: {flexDirection: 'row', gap: 2},
});
