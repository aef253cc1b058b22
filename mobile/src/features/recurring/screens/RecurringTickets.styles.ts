import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: space.xxs},
});
