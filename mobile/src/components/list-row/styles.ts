import {createStyles, space} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  texts: {flex: 1},
  group: {gap: 0, paddingVertical: space.xxs},
  separator: {height: 1, backgroundColor: colors.border},
  valueRow: {gap: 2, paddingVertical: 10},
}));
