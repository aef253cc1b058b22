import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, space} from '@app/theme';

export const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.xxs,
    paddingRight: space.xxs,
  },
  content: {flex: 1},
  handle: {
    width: MIN_TOUCH_SIZE,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
