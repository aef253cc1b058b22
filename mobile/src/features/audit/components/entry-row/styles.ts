import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  texts: {flex: 1},
});
