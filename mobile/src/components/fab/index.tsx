import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {LinearGradient} from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import {use, type ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useEntitlement} from '@app/hooks/useEntitlement';
import {showPlanPrompt} from '@app/store/planPrompt.store';
import {useTheme} from '@app/theme';
import {Touchable} from '../touchable';
import {useStyles} from './styles';

/** The gold "+" above the tab bar, or else above the home bar. While read-only it opens the plan prompt instead. */
export function Fab({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {isReadOnly} = useEntitlement();
  const {bottom} = useSafeAreaInsets();
  const hasTabBar = use(TabBarLayoutContext) !== undefined;
  return (
    <Touchable
      aria-label={label}
      onPress={isReadOnly ? () => showPlanPrompt({kind: 'readOnly'}) : onPress}
      style={[styles.button, !hasTabBar && {marginBottom: bottom}]}>
      <LinearGradient
        colors={colors.accentGradient}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={styles.circle}>
        <Plus size={26} color={colors.onAccent} strokeWidth={2.4} />
      </LinearGradient>
    </Touchable>
  );
}
