import {createStyles, MIN_TOUCH_SIZE, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.mutedSurface,
  },
  headerField: {backgroundColor: colors.headerSurface},
  input: {flex: 1, minHeight: MIN_TOUCH_SIZE},
  headerInput: {color: colors.onHeader},
}));
