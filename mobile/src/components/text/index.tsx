import type {ReactElement, ReactNode} from 'react';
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

const LOW_QUOTE = '„';
const LOW_QUOTE_STYLE = {fontFamily: typography.body.fontFamily};

/** The German opening quote is nearly invisible in Cairo Bold, so it takes the regular glyph. */
function replaceLowQuoteGlyphs(children: ReactNode): ReactNode {
  if (typeof children !== 'string' || !children.includes(LOW_QUOTE))
    return children;
  return children.split(LOW_QUOTE).flatMap<ReactNode>((part, index) =>
    index === 0
      ? part
      : [
          <NativeText key={index} style={LOW_QUOTE_STYLE}>
            {LOW_QUOTE}
          </NativeText>,
          part,
        ],
  );
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  children,
  ...props
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], {color: colors[color]}, style]}
      {...props}>
      {replaceLowQuoteGlyphs(children)}
    </NativeText>
  );
}
