import {createStyles, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.xxl,
  },
  backdrop: {backgroundColor: colors.headerGradient[0]},
  message: {textAlign: 'center'},
}));
