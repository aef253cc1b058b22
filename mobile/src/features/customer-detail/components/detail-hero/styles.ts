import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  card: {gap: space.sm, paddingVertical: 14},
  identity: {gap: space.sm},
  texts: {flex: 1, gap: 2},
  figures: {alignItems: 'stretch'},
  figure: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.mutedSurface,
  },
}));
