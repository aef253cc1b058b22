import {createStyles, space} from '@app/theme';

export const useStyles = createStyles(({colors, tones}) => ({
  thread: {gap: 10},
  card: {gap: 6},
  note: {borderColor: colors.noteBorder, backgroundColor: colors.noteSurface},
  reply: {
    borderColor: tones.info.background,
    borderLeftWidth: 3,
    borderLeftColor: tones.info.solid,
    paddingLeft: space.sm,
  },
  header: {alignItems: 'flex-start', gap: space.xs},
  headerIcon: {marginTop: 2},
  headerLabel: {flex: 1},
  historyLine: {paddingHorizontal: 15},
}));
