import {createStyles, MIN_TOUCH_SIZE, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  day: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  label: {flex: 1},
  stepper: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.strongBorder,
  },
  time: {minWidth: 64, textAlign: 'center'},
}));
