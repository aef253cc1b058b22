import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors, shadows}) => ({
  bar: {
    gap: 0,
    margin: space.xs,
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  fill: {flex: 1},
}));
