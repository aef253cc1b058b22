import {createStyles, HEADER_BAR_HEIGHT, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  header: {
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  bar: {minHeight: HEADER_BAR_HEIGHT, gap: 6, marginRight: -11},
  brand: {flex: 1},
  tiles: {marginTop: space.sm},
  tile: {
    flex: 1,
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderRadius: radius.button,
    backgroundColor: colors.headerSurface,
  },
}));
