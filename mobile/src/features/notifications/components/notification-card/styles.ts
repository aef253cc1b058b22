import {createStyles, MIN_TOUCH_SIZE, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: 14,
    paddingVertical: space.sm,
  },
  readLink: {paddingRight: 14},
  texts: {flex: 1, gap: 2},
  readButton: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
