import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '@app/theme';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {useStyles} from './styles';

export interface Action {
  icon: LucideIcon;
  label: string;
  /** Undefined disables the action. */
  onPress: (() => void) | undefined;
}

/** A record's main actions in one row. The first is highlighted. */
export function ActionBar({
  actions,
}: {
  actions: readonly Action[];
}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.bar}>
      {actions.map(({icon: Icon, label, onPress}, index) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={!onPress}
          onPress={onPress}
          style={styles.action}>
          <View style={[styles.tile, index === 0 && styles.firstTile]}>
            <Icon
              size={21}
              color={index === 0 ? colors.onAccent : colors.text}
            />
          </View>
          <Text variant="chip" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
