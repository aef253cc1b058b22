import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {styles} from './styles';

interface Props extends ViewProps {
  isWrapping?: boolean;
}

/** Lays out its children side by side, vertically centred. */
export function Row({
  isWrapping = false,
  style,
  ...props
}: Props): ReactElement {
  return (
    <View
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}
