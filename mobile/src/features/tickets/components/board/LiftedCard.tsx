import type {Ticket} from '@servitakt/domain';
import type {ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {TicketCard} from '../ticket-card';
import type {Point} from './geometry';
import {useStyles} from './styles';
import type {PressedCard} from './useCardDrag';

interface Props {
  card: PressedCard<Ticket>;
  translation: SharedValue<Point>;
  now: number;
}

/** The copy of a card that follows the finger. */
export function LiftedCard({
  card: {item, position, boardOrigin, width},
  translation,
  now,
}: Props): ReactElement {
  const styles = useStyles();
  const motion = useAnimatedStyle(() => ({
    transform: [
      {translateX: translation.get().x},
      {translateY: translation.get().y},
      {rotate: '-2.5deg'},
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.liftedLayer,
        {
          left: position.x - boardOrigin.x,
          top: position.y - boardOrigin.y,
          width,
        },
        motion,
      ]}>
      <TicketCard ticket={item} now={now} style={styles.liftedCard} />
    </Animated.View>
  );
}
