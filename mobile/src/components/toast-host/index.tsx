import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {HEADER_BAR_HEIGHT} from '@app/theme';
import {IconTile} from '../icon-tile';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {useStyles} from './styles';

function ToastCard({
  type,
  text1,
  isVisible,
  onPress,
}: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  if (!text1) return null;
  return (
    <Touchable
      role="alert"
      aria-hidden={!isVisible}
      onPress={onPress}
      style={styles.toast}>
      <IconTile
        icon={type === 'error' ? CircleAlert : CircleCheck}
        tone={type === 'error' ? 'danger' : 'success'}
      />
      <Text style={styles.message}>{text1}</Text>
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastCard {...params} />,
  error: params => <ToastCard {...params} />,
};

export function ToastHost(): ReactElement {
  const {top} = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + HEADER_BAR_HEIGHT} />;
}
