import {createStyles} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: colors.background,
  },
}));
