import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  card: {gap: space.sm},
  identity: {gap: space.sm},
  texts: {flex: 1},
  figures: {alignItems: 'stretch'},
  figure: {
    flex: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.mutedSurface,
  },
}));
