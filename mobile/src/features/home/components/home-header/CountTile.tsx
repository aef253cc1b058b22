import type {ReactElement} from 'react';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {formatCount} from '@app/sync';
import {useStyles} from './styles';

interface Props {
  label: string;
  /** Null while unknown. */
  totals: Parameters<typeof formatCount>[0];
  /** The colour of a count above zero. */
  color: 'onHeader' | 'onHeaderDanger' | 'onHeaderAccent';
  onPress: () => void;
}

export function CountTile({
  label,
  totals,
  color,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Text
        variant="screen"
        color={totals?.count ? color : 'onHeader'}
        maxFontSizeMultiplier={1.3}>
        {formatCount(totals)}
      </Text>
      <Text
        variant="caption"
        color="onHeaderSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}
