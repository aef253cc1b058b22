import {createStyles, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  card: {gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.md},
  highlightedCard: {borderColor: colors.accent},
  heading: {alignItems: 'flex-start'},
  name: {flex: 1},
  price: {flexShrink: 1, alignItems: 'flex-end'},
  modules: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 6},
  module: {width: '50%', gap: 6, paddingRight: space.xxs},
  moduleName: {flex: 1},
}));
