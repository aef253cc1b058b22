import {StyleSheet} from 'react-native';
import {radius} from '@app/theme';

export const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
