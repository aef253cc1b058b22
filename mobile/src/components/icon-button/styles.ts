import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '@app/theme';

export const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
