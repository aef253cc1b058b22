import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1},
  content: {flexGrow: 1},
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 5,
    paddingRight: space.md,
  },
  languageButton: {
    minHeight: 32,
    justifyContent: 'center',
    marginLeft: 'auto',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.headerSurface,
  },
  brand: {alignItems: 'center', gap: space.xxs, paddingBottom: 48},
  compactBrand: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
    paddingBottom: space.xl,
  },
  panel: {
    flexGrow: 1,
    gap: 14,
    paddingHorizontal: space.lg,
    paddingTop: 28,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
