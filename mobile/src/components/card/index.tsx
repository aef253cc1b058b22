import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {useStyles} from './styles';

export function Card({style, ...props}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}
