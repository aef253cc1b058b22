import {StyleSheet} from 'react-native';
import {FAB_CLEARANCE, space} from '@app/theme';

export const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.md,
    paddingTop: 10,
    paddingBottom: FAB_CLEARANCE,
  },
  header: {gap: 14, paddingTop: space.xxs, paddingBottom: 10},
  separator: {height: 10},
  spinner: {padding: space.md},
});
