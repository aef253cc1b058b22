import {createStyles, radius} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  track: {height: 8, borderRadius: radius.pill, backgroundColor: colors.border},
  fill: {height: '100%', borderRadius: radius.pill},
}));
