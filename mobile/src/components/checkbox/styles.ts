import {createStyles, MIN_TOUCH_SIZE} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  checkedBox: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
