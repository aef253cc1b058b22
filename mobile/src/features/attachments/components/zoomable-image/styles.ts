import {createStyles} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  frame: {flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop},
  image: {width: '100%', height: '100%'},
}));
