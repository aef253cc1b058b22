import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {NavigationContext} from '@react-navigation/native';
import {use, useId, useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import Animated, {FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLatestCallback} from '@app/hooks/useLatestCallback';
import {useDependencies} from '@app/providers/DependenciesContext';
import {MOTION_DURATION_MS, space} from '@app/theme';
import {KeyboardSpacer} from '../keyboard-spacer';
import {Text} from '../text';
import {useStyles} from './styles';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** A fixed height, for content whose length changes, such as search results. */
  isTall?: boolean;
  children: ReactNode;
}

const TALL_SNAP_POINTS = ['92%'];
const ANIMATION = {duration: MOTION_DURATION_MS};
const EXIT_ANIMATION = FadeOut.duration(MOTION_DURATION_MS / 2);

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      style={[props.style, styles.backdrop]}
    />
  );
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isTall = false,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const {device} = useDependencies();
  const {top} = useSafeAreaInsets();
  const {height} = useWindowDimensions();

  // The portal host does not key its children, so a replacing sheet would inherit this one's closed state.
  const key = useId();
  // Undefined for a sheet that belongs to no screen.
  const navigation = use(NavigationContext);

  // BottomSheet's closing animation calls the `onClose` that it captured earlier.
  const closeSheet = useLatestCallback(onClose);
  useEffect(
    () => navigation?.addListener('blur', closeSheet),
    [navigation, closeSheet],
  );
  useEffect(() => {
    Keyboard.dismiss();
    return device.interceptBackButton(closeSheet);
  }, [device, closeSheet]);

  return (
    <Portal>
      <Animated.View
        key={key}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        exiting={EXIT_ANIMATION}
        style={styles.layer}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          maxDynamicContentSize={height - top - space.xl}
          topInset={top}
          animationConfigs={ANIMATION}
          onClose={closeSheet}
          backdropComponent={Backdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}>
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <View>
              <Text variant="title" role="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="secondaryText" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {children}
            <KeyboardSpacer />
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}
