import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors, shadows, mode}) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: mode === 'light' ? colors.mutedSurface : colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: {
    borderColor: colors.border,
    backgroundColor: mode === 'light' ? colors.surface : colors.border,
    boxShadow: shadows.card,
  },
}));
