import {LinearGradient} from 'expo-linear-gradient';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '@app/theme';
import {Button} from '../button';
import {Text} from '../text';
import {useStyles} from './styles';

interface Props {
  icon: LucideIcon;
  title: string;
  hint: string;
  action?: {label: string; icon?: LucideIcon; onPress: () => void};
  /** A smaller form for a section or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  icon: Icon,
  title,
  hint,
  action,
  isCompact = false,
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.halo, isCompact && styles.compactHalo]}>
        <LinearGradient
          colors={colors.headerGradient}
          style={[styles.tile, isCompact && styles.compactTile]}>
          <Icon size={isCompact ? 24 : 38} color={colors.accent} />
        </LinearGradient>
      </View>
      <Text
        variant={isCompact ? 'section' : 'title'}
        role="heading"
        style={styles.text}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.text}>
        {hint}
      </Text>
      {action && <Button {...action} variant="accent" style={styles.button} />}
    </View>
  );
}
