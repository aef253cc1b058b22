import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors, shadows}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: 56,
  },
  compactContainer: {flexGrow: 0, gap: space.xxs, paddingVertical: space.lg},
  halo: {
    width: 150,
    height: 150,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentHalo,
  },
  compactHalo: {width: 88, height: 88},
  tile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    boxShadow: shadows.raised,
    transform: [{rotate: '-6deg'}],
  },
  compactTile: {width: 52, height: 52, borderRadius: radius.button},
  text: {textAlign: 'center'},
  button: {marginTop: space.sm},
}));
