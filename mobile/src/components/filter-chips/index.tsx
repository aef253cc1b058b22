import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useTheme} from '@app/theme';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {useStyles} from './styles';

interface Props {
  label: string;
  icon?: LucideIcon;
  isSelected: boolean;
  hasMenu?: boolean;
  onPress: () => void;
}

export function FilterChip({
  label,
  icon: Icon,
  isSelected,
  hasMenu = false,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon size={14} color={colors[color]} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {hasMenu && <ChevronDown size={14} color={colors[color]} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row that spans the screen's width. */
export function FilterChipRow({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}
