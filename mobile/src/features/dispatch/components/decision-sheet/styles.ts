import {createStyles, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  chosenCard: {borderColor: colors.accent},
  person: {gap: space.sm},
  flexible: {flex: 1},
  term: {gap: space.xxs},
  points: {alignItems: 'flex-end'},
}));
