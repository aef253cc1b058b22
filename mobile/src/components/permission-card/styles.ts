import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  card: {gap: space.sm},
  text: {flex: 1},
});
