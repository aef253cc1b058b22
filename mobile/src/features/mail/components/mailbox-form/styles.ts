import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  serverRow: {alignItems: 'flex-start'},
  host: {flex: 1},
  port: {width: 96},
  steps: {gap: space.sm},
  step: {alignItems: 'flex-start', gap: 10},
  stepNumber: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  stepText: {flex: 1},
}));
