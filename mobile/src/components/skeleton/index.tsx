import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {Card} from '../card';
import {Row} from '../row';
import {useStyles} from './styles';

const PULSE = {
  animationName: {from: {opacity: 0.5}, to: {opacity: 1}},
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({cardCount = 5}: {cardCount?: number}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, !isMotionReduced && PULSE]}>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.bar, styles.caption]} />
          <View style={[styles.bar, styles.title]} />
          <Row>
            <View style={[styles.bar, styles.chip]} />
            <View style={[styles.bar, styles.chip]} />
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}
