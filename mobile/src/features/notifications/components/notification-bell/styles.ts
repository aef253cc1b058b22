import {createStyles, radius} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 1,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
