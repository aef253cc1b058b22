import {createStyles, MIN_TOUCH_SIZE, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.mutedSurface,
  },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
