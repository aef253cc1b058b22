import {createStyles, MIN_TOUCH_SIZE, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors, tones}) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  primary: {backgroundColor: colors.primary},
  accent: {backgroundColor: colors.accent},
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: {backgroundColor: tones.danger.background},
  link: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: space.xs},
  label: {flexShrink: 1, textAlign: 'center'},
}));
