import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors, shadows}) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: space.xs,
    paddingHorizontal: space.xxs,
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2},
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  activePill: {backgroundColor: colors.accent},
}));
