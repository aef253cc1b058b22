import type {LucideIcon} from 'lucide-react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme, type Tone} from '@app/theme';
import {Text} from '../text';
import {styles} from './styles';

const TONES: Tone[] = ['info', 'success', 'progress', 'warning'];

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  const capitalised = words.filter(word => /^\p{Lu}/u.test(word));
  return (capitalised.length > 0 ? capitalised : words)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function getTone(name: string): Tone {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return TONES[checksum % TONES.length] ?? 'info';
}

interface Props {
  /** Null shows a neutral figure. */
  name: string | null;
  /** Replaces the neutral figure. */
  icon?: LucideIcon;
  size?: number;
}

export function Avatar({
  name,
  icon: Icon = UserRound,
  size = 28,
}: Props): ReactElement {
  const {background, text} = useTheme().tones[name ? getTone(name) : 'neutral'];
  const fontSize = Math.max(12, Math.round(size * 0.35));
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: background},
      ]}>
      {name ? (
        <Text
          variant="chip"
          allowFontScaling={false}
          style={{color: text, fontSize, lineHeight: fontSize + 6}}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon size={size * 0.55} color={text} />
      )}
    </View>
  );
}
