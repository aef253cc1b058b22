import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({shadows}) => ({
  button: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.pill,
    boxShadow: shadows.raised,
  },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
