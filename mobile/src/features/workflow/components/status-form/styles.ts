import {createStyles, MIN_TOUCH_SIZE, radius} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedRing: {borderColor: colors.text},
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chips: {rowGap: 0},
}));
