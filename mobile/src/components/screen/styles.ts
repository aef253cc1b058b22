import {
  createStyles,
  HEADER_BAR_HEIGHT,
  FAB_CLEARANCE,
  space,
} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  bar: {
    minHeight: HEADER_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
  },
  title: {flex: 1, marginLeft: 6},
  rootTitle: {marginLeft: 11},
  headerContent: {paddingHorizontal: space.md, paddingBottom: space.sm},
  body: {flex: 1},
  scrollContent: {
    flexGrow: 1,
    gap: 14,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: FAB_CLEARANCE,
  },
}));
