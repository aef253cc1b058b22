import {createStyles, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  bar: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
