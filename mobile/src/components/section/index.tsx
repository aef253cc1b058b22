import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Row} from '../row';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {styles} from './styles';

interface Props {
  title: string;
  action?: {label: string; onPress: () => void};
  children?: ReactNode;
}

export function Section({title, action, children}: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Row>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} hitSlop={13}>
            <Text variant="label" color="accentText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </View>
  );
}
