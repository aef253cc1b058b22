import {createStyles, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  staffMessage: {marginRight: space.xl, borderBottomLeftRadius: space.xxs},
  customerMessage: {
    marginLeft: space.xl,
    borderBottomRightRadius: space.xxs,
    backgroundColor: colors.sunkenSurface,
  },
  author: {flex: 1},
}));
