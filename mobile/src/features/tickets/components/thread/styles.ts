import {createStyles, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  thread: {gap: 10},
  card: {gap: 6},
  note: {borderColor: colors.noteBorder, backgroundColor: colors.noteSurface},
  header: {alignItems: 'flex-start', gap: space.xs},
  headerIcon: {marginTop: 2},
  headerLabel: {flex: 1},
  historyLine: {paddingHorizontal: 15},
}));
