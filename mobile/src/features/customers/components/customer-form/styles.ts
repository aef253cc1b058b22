import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  section: {marginTop: space.sm},
  card: {gap: space.sm, paddingBottom: 14},
  fieldRow: {alignItems: 'flex-start'},
  narrowColumn: {flex: 2},
  wideColumn: {flex: 3},
  /** Lowers the button past the field's label, to the height of its input. */
  removeButton: {marginTop: 26},
});
