import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start', gap: space.sm},
  field: {flex: 1},
});
