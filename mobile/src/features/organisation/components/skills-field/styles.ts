import {createStyles, MIN_TOUCH_SIZE, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  control: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
}));
