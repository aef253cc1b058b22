import {createStyles, typography} from '@app/theme';

export const useStyles = createStyles(({colors}) => ({
  input: {...typography.body, minWidth: 0, padding: 0, color: colors.text},
}));
