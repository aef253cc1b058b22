import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme, type Tone} from '@app/theme';
import {styles} from './styles';

export function IconTile({
  icon: Icon,
  tone = 'info',
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactElement {
  const {background, text} = useTheme().tones[tone];
  return (
    <View style={[styles.tile, {backgroundColor: background}]}>
      <Icon size={20} color={text} />
    </View>
  );
}
