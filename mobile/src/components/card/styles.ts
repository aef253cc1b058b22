import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors, shadows}) => ({
  card: {
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
