import {StyleSheet} from 'react-native';
import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  layer: StyleSheet.absoluteFill,
  backdrop: {backgroundColor: colors.backdrop},
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.surface,
  },
  handle: {width: 40, backgroundColor: colors.strongBorder},
  content: {gap: space.sm, paddingHorizontal: space.md},
}));
