import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors, tones}) => ({
  /** Matches the card's padding and border, so that the headings stand above their cells. */
  headings: {flexDirection: 'row', gap: space.xxs, paddingHorizontal: 15},
  heading: {flex: 1, textAlign: 'center'},
  row: {gap: 6, paddingVertical: 10},
  cells: {flexDirection: 'row', gap: space.xxs},
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.mutedSurface,
  },
  grantedCell: {backgroundColor: tones.success.background},
}));
