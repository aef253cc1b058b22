import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  tile: {
    minWidth: 46,
    alignItems: 'center',
    padding: space.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.mutedSurface,
  },
}));
