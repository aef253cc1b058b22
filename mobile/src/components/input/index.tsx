import type {ReactElement, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useTheme} from '@app/theme';
import {useStyles} from './styles';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare text input in the theme's type and colours. */
export function Input({style, ...props}: InputProps): ReactElement {
  const styles = useStyles();
  const {colors, mode} = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      keyboardAppearance={mode}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...props}
    />
  );
}
