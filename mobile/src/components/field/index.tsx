import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../text';
import {useStyles} from './styles';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function Field({label, hint, error, children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" color="dangerText" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
