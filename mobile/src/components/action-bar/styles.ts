import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  bar: {flexDirection: 'row', gap: space.xs},
  action: {flex: 1, alignItems: 'center', gap: space.xxs},
  tile: {
    height: 46,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstTile: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
