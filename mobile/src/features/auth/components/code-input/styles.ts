import {StyleSheet} from 'react-native';
import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  boxes: {flexDirection: 'row', gap: space.xs},
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  activeBox: {borderWidth: 2, borderColor: colors.accent},
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: {...StyleSheet.absoluteFill, opacity: 0.02, color: colors.transparent},
}));
