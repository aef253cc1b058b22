import {createStyles, MIN_TOUCH_SIZE, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors, tones}) => ({
  row: {alignItems: 'flex-end'},
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.mutedSurface,
    backgroundColor: colors.mutedSurface,
  },
  noteSurface: {
    borderColor: colors.noteBorder,
    backgroundColor: colors.noteSurface,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 144,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  sendButton: {
    width: MIN_TOUCH_SIZE + 2,
    height: MIN_TOUCH_SIZE + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  noteButton: {
    borderWidth: 1,
    borderColor: tones.warning.solid,
    backgroundColor: tones.warning.background,
  },
}));
