import type {ReactElement, ReactNode, Ref} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {styles} from './styles';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** A button by default. It dims while pressed and while disabled. */
export function Touchable({
  style,
  role = 'button',
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
