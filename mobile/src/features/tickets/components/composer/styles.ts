import {createStyles, MIN_TOUCH_SIZE, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  composer: {gap: space.xs},
  modeButton: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  audience: {flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  noteSurface: {
    borderColor: colors.noteBorder,
    backgroundColor: colors.noteSurface,
  },
}));
