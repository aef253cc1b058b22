import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@app/components/card';
import {Chip} from '@app/components/chip';
import {ProgressBar} from '@app/components/progress-bar';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {useFormat} from '@app/i18n/useFormat';
import {styles} from './styles';

interface Props {
  openMinutes: number;
  capacityMinutes: number;
}

export function WorkloadCard({
  openMinutes,
  capacityMinutes,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDuration} = useFormat();
  const fraction = openMinutes / Math.max(1, capacityMinutes);
  const isOverloaded = fraction > 1;

  return (
    <Card>
      <Row style={styles.header}>
        <Text variant="caption" color="secondaryText">
          {t('time.openEffort')}
        </Text>
        {capacityMinutes > 0 && (
          <Chip
            label={t('time.utilisation', {percent: Math.round(fraction * 100)})}
            tone={isOverloaded ? 'danger' : 'success'}
          />
        )}
      </Row>
      <Text variant="display">
        {formatDuration(openMinutes)}{' '}
        <Text variant="caption" color="secondaryText">
          {t('time.ofCapacity', {duration: formatDuration(capacityMinutes)})}
        </Text>
      </Text>
      <ProgressBar
        label={t('time.openEffort')}
        fraction={fraction}
        tone={isOverloaded ? 'danger' : undefined}
      />
    </Card>
  );
}
