import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {useTheme} from '@app/theme';
import {Touchable} from '../touchable';
import {styles} from './styles';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: 'onHeader' | 'onHeaderSecondary' | 'secondaryText' | 'text';
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'onHeader',
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}
