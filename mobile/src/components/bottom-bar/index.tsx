import type {ReactElement, ReactNode} from 'react';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '@app/theme';
import {useStyles} from './styles';

/** A bar at the bottom of a screen that stays above the keyboard and the home bar. */
export function BottomBar({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{opened: bottom}}
      style={[styles.bar, {paddingBottom: bottom + space.xs}]}>
      {children}
    </KeyboardStickyView>
  );
}
