import {createStyles, space} from '@app/theme';

export const useStyles = createStyles(({tones}) => ({
  card: {gap: 0, overflow: 'hidden'},
  atRiskCard: {borderColor: tones.danger.solid},
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 5,
    backgroundColor: tones.danger.background,
  },
  caption: {flex: 1},
  chips: {marginTop: space.xs},
}));
