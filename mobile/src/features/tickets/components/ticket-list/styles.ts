import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  selectableRow: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  selectableCard: {flex: 1},
});
