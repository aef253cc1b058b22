import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  list: {gap: 10},
  card: {gap: space.sm, paddingVertical: space.md},
  bar: {borderRadius: radius.pill, backgroundColor: colors.border},
  caption: {width: '40%', height: 10},
  title: {width: '80%', height: 14},
  chip: {width: 72, height: 20},
}));
