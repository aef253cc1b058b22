import {StyleSheet} from 'react-native';
import {radius, space} from '@app/theme';

export const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: space.sm,
    paddingVertical: 11,
    borderRadius: radius.control,
  },
  message: {flex: 1},
});
