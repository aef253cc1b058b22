import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useStyles} from './styles';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface Props {
  uri: string;
  label: string;
  onError: () => void;
}

/** Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({uri, label, onError}: Props): ReactElement {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function limitOffset(offset: number, length: number): number {
    'worklet';
    const overflow = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -overflow, overflow);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange}) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({changeX, changeY}) => {
      offsetX.set(limitOffset(offsetX.get() + changeX, width));
      offsetY.set(limitOffset(offsetY.get() + changeY, height));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      }),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: limitOffset(offsetX.get(), width)},
      {translateY: limitOffset(offsetY.get(), height)},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          onError={onError}
          style={[styles.image, transformStyle]}
        />
      </View>
    </GestureDetector>
  );
}
