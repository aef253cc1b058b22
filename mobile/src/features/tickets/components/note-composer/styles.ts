import {createStyles, MIN_TOUCH_SIZE, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  row: {alignItems: 'flex-end'},
  field: {
    flex: 1,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.noteBorder,
    backgroundColor: colors.noteSurface,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - 2,
    maxHeight: 120,
    paddingTop: 11,
    paddingBottom: 11,
  },
  sendButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
