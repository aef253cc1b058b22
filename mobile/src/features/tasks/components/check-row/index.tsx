import type {ReactElement, ReactNode} from 'react';
import {Checkbox} from '@app/components/checkbox';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {styles} from './styles';

interface Props {
  text: string;
  isDone: boolean;
  trailing?: ReactNode;
  onToggle: (isDone: boolean) => void;
  onPress: () => void;
}

/** A task or a checklist item. The box ticks it, and the text opens it. */
export function CheckRow({
  text,
  isDone,
  trailing,
  onToggle,
  onPress,
}: Props): ReactElement {
  return (
    <Row style={styles.row}>
      <Checkbox label={text} isChecked={isDone} onChange={onToggle} />
      <Touchable onPress={onPress} style={styles.link}>
        <Text
          variant={isDone ? 'body' : 'strong'}
          color={isDone ? 'secondaryText' : 'text'}
          style={[styles.text, isDone && styles.doneText]}>
          {text}
        </Text>
        {trailing}
      </Touchable>
    </Row>
  );
}
