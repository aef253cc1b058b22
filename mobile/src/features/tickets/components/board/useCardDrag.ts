import {useRef, useState} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {MOTION_DURATION_MS} from '@app/theme';
import type {Point} from './geometry';

export const LIFT_DELAY_MS = 250;

/** A pressed card. Its `position` and the board's `boardOrigin` are window coordinates. */
export interface PressedCard<Item> {
  item: Item;
  position: Point;
  width: number;
  boardOrigin: Point;
}

interface Callbacks<Item> {
  onLift: (item: Item) => void;
  /** `pointer` is relative to the board. */
  onMove: (item: Item, pointer: Point) => void;
  /** Resolves to whether the drop took effect. If not, the card returns. `pointer` is null for a cancelled drag. */
  onDrop: (item: Item, pointer: Point | null) => Promise<boolean>;
}

interface CardDrag<Item> {
  gesture: PanGesture;
  liftedCard: PressedCard<Item> | null;
  translation: SharedValue<Point>;
  /** Names the card that a long press would lift. */
  registerPress: (card: PressedCard<Item>) => void;
}

/**
 * One gesture serves the whole board, so that a drag outlives its card's row,
 * which a live update may recycle or unmount.
 */
export function useCardDrag<Item>({
  onLift,
  onMove,
  onDrop,
}: Callbacks<Item>): CardDrag<Item> {
  const pressedCard = useRef<PressedCard<Item> | null>(null);
  const [liftedCard, setLiftedCard] = useState<PressedCard<Item> | null>(null);
  const translation = useSharedValue<Point>({x: 0, y: 0});

  function convertToBoardPoint(
    {boardOrigin}: PressedCard<Item>,
    {x, y}: Point,
  ): Point {
    return {x: x - boardOrigin.x, y: y - boardOrigin.y};
  }

  function liftCard(): void {
    if (!pressedCard.current) return;
    setLiftedCard(pressedCard.current);
    onLift(pressedCard.current.item);
  }

  function moveCard(pointer: Point): void {
    const card = pressedCard.current;
    if (card) onMove(card.item, convertToBoardPoint(card, pointer));
  }

  function dropCard(pointer: Point | null): void {
    const card = pressedCard.current;
    if (!card) return;
    void onDrop(card.item, pointer && convertToBoardPoint(card, pointer)).then(
      hasMoved => {
        if (hasMoved) {
          setLiftedCard(null);
          return;
        }
        translation.set(
          withTiming({x: 0, y: 0}, {duration: MOTION_DURATION_MS}),
        );
        setTimeout(
          () => setLiftedCard(current => (current === card ? null : current)),
          MOTION_DURATION_MS,
        );
      },
    );
  }

  function releasePress(): void {
    pressedCard.current = null;
  }

  /* eslint-disable react-hooks/refs -- The gesture stores these callbacks and calls none of them during render. */
  const gesture = Gesture.Pan()
    .withTestId('board-drag')
    .activateAfterLongPress(LIFT_DELAY_MS)
    .onStart(() => {
      translation.set({x: 0, y: 0});
      scheduleOnRN(liftCard);
    })
    .onUpdate(({translationX, translationY, absoluteX, absoluteY}) => {
      translation.set({x: translationX, y: translationY});
      scheduleOnRN(moveCard, {x: absoluteX, y: absoluteY});
    })
    .onEnd(({absoluteX, absoluteY}, isCompleted) => {
      scheduleOnRN(dropCard, isCompleted ? {x: absoluteX, y: absoluteY} : null);
    })
    .onFinalize(() => {
      scheduleOnRN(releasePress);
    });
  /* eslint-enable */

  return {
    gesture,
    liftedCard,
    translation,
    registerPress: card => {
      pressedCard.current = card;
    },
  };
}
