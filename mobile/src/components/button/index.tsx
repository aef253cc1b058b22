import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '@app/theme';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {useStyles} from './styles';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'accent' | 'secondary' | 'danger' | 'link';
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const color = {
    primary: colors.onPrimary,
    accent: colors.onAccent,
    secondary: colors.text,
    danger: tones.danger.text,
    link: colors.accentText,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}>
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        Icon && <Icon size={20} color={color} />
      )}
      <Text variant="strong" style={[styles.label, {color}]}>
        {label}
      </Text>
    </Touchable>
  );
}
