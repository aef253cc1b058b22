import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  strip: {flexDirection: 'row', gap: 2},
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xxs,
    borderRadius: radius.control,
  },
  today: {backgroundColor: colors.headerSurface},
  selected: {backgroundColor: colors.accent},
}));
