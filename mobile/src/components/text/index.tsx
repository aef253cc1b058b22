import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {typography, useTheme} from '@app/theme';

type TextColor =
  | 'text'
  | 'secondaryText'
  | 'accentText'
  | 'dangerText'
  | 'onHeader'
  | 'onHeaderSecondary'
  | 'onHeaderAccent'
  | 'onHeaderDanger'
  | 'onPrimary'
  | 'onAccent';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
}

const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
