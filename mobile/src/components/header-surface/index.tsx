import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '@app/theme';

interface Props {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The navy gradient, extended behind the status bar. */
export function HeaderSurface({style, children}: Props): ReactElement {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={colors.headerGradient}
      start={{x: 0.2, y: 0}}
      end={{x: 0.8, y: 1}}
      style={[{paddingTop: top}, style]}>
      {children}
    </LinearGradient>
  );
}
