import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  card: {gap: space.sm},
  header: {gap: space.sm},
  texts: {flex: 1, gap: 2},
});
