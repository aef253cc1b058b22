import {MAX_STAR_COUNT, type Rating} from '@servitakt/domain';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '@app/theme';
import {Card} from '../card';
import {Row} from '../row';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {styles} from './styles';

const STAR_COUNTS = Array.from(
  {length: MAX_STAR_COUNT},
  (_, index) => index + 1,
);

function StarIcon({
  isFilled,
  size,
}: {
  isFilled: boolean;
  size: number;
}): ReactElement {
  const {colors} = useTheme();
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? colors.accentText : colors.secondaryText}
      fill={isFilled ? colors.accent : colors.transparent}
    />
  );
}

export function StarPicker({
  starCount,
  onChange,
}: {
  starCount: number;
  onChange: (starCount: number) => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.picker}>
      {STAR_COUNTS.map(count => (
        <Touchable
          key={count}
          aria-label={t('portal.stars', {count})}
          aria-selected={count === starCount}
          onPress={() => onChange(count)}
          style={styles.button}>
          <StarIcon isFilled={count <= starCount} size={32} />
        </Touchable>
      ))}
    </View>
  );
}

export function RatingCard({
  rating: {starCount, comment, authorName},
}: {
  rating: Rating;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="caption" color="secondaryText" style={styles.caption}>
          {t('portal.ratedBy', {name: authorName})}
        </Text>
        <View
          accessible
          role="img"
          aria-label={t('portal.stars', {count: starCount})}
          style={styles.stars}>
          {STAR_COUNTS.map(count => (
            <StarIcon key={count} isFilled={count <= starCount} size={18} />
          ))}
        </View>
      </Row>
      {comment !== '' && <Text selectable>{comment}</Text>}
    </Card>
  );
}
