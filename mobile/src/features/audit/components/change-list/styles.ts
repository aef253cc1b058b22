import {createStyles, space} from '@app/theme';

export const useStyles = createStyles(({colors, tones}) => ({
  change: {gap: 6, paddingVertical: space.sm},
  side: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: 10,
  },
  before: {backgroundColor: colors.mutedSurface},
  after: {backgroundColor: tones.success.background},
  sideLabel: {minWidth: 56, paddingTop: 1},
  value: {flex: 1},
}));
