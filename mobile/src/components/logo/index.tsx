import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '@app/theme';

/** The brand mark, for navy backgrounds. */
export function Logo({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path
        d="M32 8a24 24 0 1 0 24 24"
        stroke={colors.accent}
        strokeWidth={5.5}
      />
      <Path d="M21 33l8 8 21-24" stroke={colors.onHeader} strokeWidth={6} />
    </Svg>
  );
}
