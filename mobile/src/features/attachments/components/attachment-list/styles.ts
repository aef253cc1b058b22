import {createStyles, MIN_TOUCH_SIZE, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  scrollingRow: {gap: space.xs},
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
  },
  removableChip: {maxWidth: 260},
  file: {
    flexShrink: 1,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
  },
  removableFile: {paddingRight: 0},
  spinner: {width: 16, height: 16, transform: [{scale: 0.8}]},
  name: {flexShrink: 1},
  size: {flexShrink: 0},
  removeButton: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
