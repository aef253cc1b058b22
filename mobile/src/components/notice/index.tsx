import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTheme, type Tone} from '@app/theme';
import {Row} from '../row';
import {Text} from '../text';
import {styles} from './styles';

export function Notice({
  tone,
  message,
}: {
  tone: Tone;
  message: string;
}): ReactElement {
  const {background, text} = useTheme().tones[tone];
  const isWarning = tone === 'danger' || tone === 'warning';
  const Icon = isWarning ? TriangleAlert : Info;
  return (
    <Row
      role={isWarning ? 'alert' : 'status'}
      style={[styles.notice, {backgroundColor: background}]}>
      <Icon size={18} color={text} />
      <Text variant="caption" style={[styles.message, {color: text}]}>
        {message}
      </Text>
    </Row>
  );
}
