import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  card: {flexDirection: 'row', gap: space.sm},
  body: {flex: 1, gap: space.xs, justifyContent: 'space-between'},
  actions: {gap: space.xs},
  action: {borderRadius: radius.pill, backgroundColor: colors.mutedSurface},
}));
