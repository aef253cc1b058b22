import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors, shadows}) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: 10,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  message: {flex: 1},
}));
