import {createStyles, radius, space} from '@app/theme';

export const useStyles = createStyles(({colors, tones}) => ({
  field: {gap: 6},
  control: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: {borderColor: tones.danger.solid},
  input: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  multilineInput: {minHeight: 96, maxHeight: 200, textAlignVertical: 'top'},
  picker: {gap: 10, paddingHorizontal: 14, paddingVertical: space.xxs},
  pickerValue: {flex: 1},
}));
